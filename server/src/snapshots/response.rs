//! One prebuilt response, with content negotiation and conditional requests.

use std::io::Write;

use actix_web::{
    HttpRequest, HttpResponse,
    body::BoxBody,
    http::{
        StatusCode,
        header::{self, HeaderName, HeaderValue},
    },
    web::Bytes,
};
use flate2::{Compression, write::GzEncoder};
use sha2::{Digest, Sha256};

pub struct Snapshot {
    json: Bytes,
    gzip: Bytes,
    /// Weak, so that both encodings share it.
    etag: HeaderValue,
}

impl Snapshot {
    pub fn new(json: Vec<u8>) -> anyhow::Result<Self> {
        let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
        encoder.write_all(&json)?;
        let digest = hex::encode(&Sha256::digest(&json)[..12]);
        Ok(Self {
            etag: format!("W/\"{digest}\"").try_into()?,
            gzip: encoder.finish()?.into(),
            json: json.into(),
        })
    }

    pub fn json(&self) -> &[u8] {
        &self.json
    }

    pub fn build_response(&self, request: &HttpRequest) -> HttpResponse {
        let is_cached = split_header(request, header::IF_NONE_MATCH).any(|etag| etag == self.etag);
        let mut response = if is_cached {
            HttpResponse::new(StatusCode::NOT_MODIFIED)
        } else {
            self.build_full_response(request)
        };
        let headers = response.headers_mut();
        headers.insert(header::ETAG, self.etag.clone());
        headers.insert(header::CACHE_CONTROL, HeaderValue::from_static("no-cache"));
        headers.insert(header::VARY, HeaderValue::from_static("accept-encoding"));
        response
    }

    fn build_full_response(&self, request: &HttpRequest) -> HttpResponse {
        let accepts_gzip = split_header(request, header::ACCEPT_ENCODING).any(is_gzip_allowed);
        let body = if accepts_gzip { &self.gzip } else { &self.json };
        let mut response = HttpResponse::with_body(StatusCode::OK, BoxBody::new(body.clone()));
        let headers = response.headers_mut();
        headers.insert(
            header::CONTENT_TYPE,
            HeaderValue::from_static("application/json"),
        );
        if accepts_gzip {
            headers.insert(header::CONTENT_ENCODING, HeaderValue::from_static("gzip"));
        }
        response
    }
}

/// Iterates over a comma-separated header. Actix's typed headers would allocate per request.
fn split_header(request: &HttpRequest, name: HeaderName) -> impl Iterator<Item = &str> {
    let value = request
        .headers()
        .get(name)
        .and_then(|value| value.to_str().ok());
    value.unwrap_or_default().split(',').map(str::trim)
}

/// `entry` is one element of `Accept-Encoding`, such as `gzip` or `gzip;q=0`.
fn is_gzip_allowed(entry: &str) -> bool {
    let (coding, weight) = entry.split_once(';').unwrap_or((entry, ""));
    let is_refused = weight
        .trim()
        .strip_prefix("q=")
        .is_some_and(|quality| quality.parse() == Ok(0.0));
    coding.trim().eq_ignore_ascii_case("gzip") && !is_refused
}
