use actix_web::App;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use crate::error::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(OpenApi)]
#[openapi(info(title = "Yoroz API"), components(schemas(Problem)))]
struct BaseDocument;

/// Builds the OpenAPI document from the handlers that the server registers.
pub fn build_openapi() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(super::configure_endpoints)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "deviceToken",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_problem_responses(&mut document);
    document
}

fn add_problem_responses(document: &mut openapi::OpenApi) {
    let problem_response = ResponseBuilder::new()
        .description("An error, identified by `code`")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), problem_response.clone().into());
        }
    }
}
