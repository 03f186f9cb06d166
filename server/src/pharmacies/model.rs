use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Debug, Default, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pharmacy {
    pub id: String,
    pub name: String,
    /// Empty when the source gives none.
    pub district: String,
    /// Empty when the source gives none.
    pub address: String,
    #[schema(required)]
    pub landmark: Option<String>,
    /// E.164.
    #[schema(required)]
    pub phone: Option<String>,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    pub duty_date: NaiveDate,
    /// The end of the duty day, unless the source gives another time.
    pub duty_ends_at: DateTime<Utc>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PharmacyList {
    pub items: Vec<Pharmacy>,
    /// When the source last delivered this list. Null when there is no list.
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
    /// The date on which the list's duty day starts. Null when there is no list.
    #[schema(required)]
    pub duty_date: Option<NaiveDate>,
    /// True when the list is that of the previous duty day.
    pub is_outdated: bool,
}

/// A pharmacy as a source spells it. Absent text is empty, and an unreadable value is `None`.
#[derive(Debug, Default, PartialEq)]
pub struct FeedPharmacy {
    pub name: String,
    pub district: String,
    /// Can end with the landmark. Line breaks are significant.
    pub address: String,
    pub landmark: String,
    pub phone: String,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub duty_date: Option<NaiveDate>,
    pub duty_ends_at: Option<DateTime<Utc>>,
}
