use url::Url;

use super::RECENT_RAIN_HOURS;
use crate::plateaus::model::{FORECAST_DAY_COUNT, Location};

const ENDPOINT_PATH: &str = "/v1/forecast";
const CURRENT_VARIABLES: &str = "temperature_2m,wind_speed_10m,weather_code,visibility,snow_depth";
const DAILY_VARIABLES: &str = "weather_code,temperature_2m_max,temperature_2m_min";

/// Keeps the query of `base_url`, which holds the `apikey` of the commercial service.
pub fn build_request_url(base_url: &Url, locations: &[Location]) -> Url {
    let join_values = |format_value: fn(&Location) -> String| {
        let values: Vec<_> = locations.iter().map(format_value).collect();
        values.join(",")
    };
    let latitudes = join_values(|location| location.lat.to_string());
    let longitudes = join_values(|location| location.lng.to_string());
    let altitudes = join_values(|location| location.altitude_m.to_string());
    let base_path = base_url
        .path()
        .trim_end_matches('/')
        .trim_end_matches(ENDPOINT_PATH);

    let mut url = base_url.clone();
    url.set_path(&format!("{base_path}{ENDPOINT_PATH}"));
    url.query_pairs_mut()
        .append_pair("latitude", &latitudes)
        .append_pair("longitude", &longitudes)
        // Without it, temperatures are for the height of the model's grid cell.
        .append_pair("elevation", &altitudes)
        .append_pair("current", CURRENT_VARIABLES)
        .append_pair("hourly", "rain,showers")
        .append_pair("past_hours", &RECENT_RAIN_HOURS.to_string())
        .append_pair("forecast_hours", "1")
        .append_pair("daily", DAILY_VARIABLES)
        .append_pair("forecast_days", &FORECAST_DAY_COUNT.to_string())
        .append_pair("timezone", "Europe/Istanbul");
    url
}
