use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const CITY_CENTRE_ID: &str = "city-centre";
/// Today and the three days after it.
pub const FORECAST_DAY_COUNT: i64 = 4;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "weather_condition", rename_all = "snake_case")]
pub enum WeatherCondition {
    Clear,
    PartlyCloudy,
    Cloudy,
    Fog,
    Rain,
    Snow,
    Thunderstorm,
}

/// Derived from a weather model, not from a report on the road.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RoadWarning {
    SnowChains,
    Icing,
    Fog,
    SnowTomorrow,
}

/// A plateau, or the city centre.
#[derive(Debug)]
pub struct Location {
    pub id: String,
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    pub altitude_m: i32,
}

impl Location {
    /// Meydan, in Ortahisar.
    pub fn city_centre() -> Self {
        Self {
            id: CITY_CENTRE_ID.to_owned(),
            name: "Trabzon".to_owned(),
            lat: 41.00574,
            lng: 39.73111,
            altitude_m: 40,
        }
    }
}

#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForecastDay {
    /// In Europe/Istanbul.
    pub date: NaiveDate,
    #[schema(required)]
    pub min_c: Option<f64>,
    #[schema(required)]
    pub max_c: Option<f64>,
    #[schema(required)]
    pub condition: Option<WeatherCondition>,
}

#[derive(Debug, Default, PartialEq)]
pub struct WeatherReading {
    pub location_id: String,
    pub measured_at: DateTime<Utc>,
    pub temp_c: f64,
    pub wind_kmh: Option<f64>,
    pub condition: Option<WeatherCondition>,
    pub snow_cm: Option<f64>,
    pub visibility_m: Option<f64>,
    /// Rain, drizzle and showers in the 6 hours before `measured_at`.
    pub recent_rain_mm: Option<f64>,
    pub forecast: Vec<ForecastDay>,
}

/// Without a reading, the weather fields are null or empty.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Plateau {
    pub id: String,
    pub name: String,
    pub altitude_m: i32,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub temp_c: Option<f64>,
    #[schema(required)]
    pub wind_kmh: Option<f64>,
    #[schema(required)]
    pub condition: Option<WeatherCondition>,
    /// The depth of the snow on the ground.
    #[schema(required)]
    pub snow_cm: Option<f64>,
    /// Most severe first.
    pub warnings: Vec<RoadWarning>,
    /// Today and the next three days, as far as the source supplies them.
    pub forecast: Vec<ForecastDay>,
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlateauList {
    pub items: Vec<Plateau>,
    /// The time of the newest plateau reading. Null when the feed has delivered none.
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub city_temp_c: Option<f64>,
    #[schema(required)]
    pub city_condition: Option<WeatherCondition>,
    /// The time of the city centre's reading.
    #[schema(required)]
    pub city_updated_at: Option<DateTime<Utc>>,
}
