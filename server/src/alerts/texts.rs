//! The Turkish and English wording of every push.

use super::{settings::ScheduleKind, snow_alerts::SnowWarning};
use crate::{
    push::{
        Locale::{self, En, Tr},
        PushText,
    },
    traffic::{CatalogueRoute, CongestionLevel, Reading},
};

pub struct RouteStatus<'a> {
    pub route: &'a CatalogueRoute,
    /// `None` when the latest reading is stale or missing.
    pub fresh_reading: Option<&'a Reading>,
}

pub fn build_route_url(route_id: &str) -> String {
    format!("yoroz://routes/{route_id}")
}

pub fn build_route_alert_text(
    route: &CatalogueRoute,
    reading: &Reading,
    locale: Locale,
) -> PushText {
    use CongestionLevel::{Free, Heavy, Jammed, Moderate};
    let level = match (reading.level(), locale) {
        (Free | Moderate, Tr) => "Trafik yavaşladı",
        (Free | Moderate, En) => "Traffic is slow",
        (Heavy, Tr) => "Trafik yoğun",
        (Heavy, En) => "Traffic is heavy",
        (Jammed, Tr) => "Trafik kilit",
        (Jammed, En) => "Traffic is jammed",
    };
    PushText {
        title: format_route_name(route, locale),
        body: format!("{level}: {}", format_travel_time(reading, locale)),
    }
}

pub fn build_scheduled_text(
    kind: ScheduleKind,
    statuses: &[RouteStatus],
    locale: Locale,
) -> PushText {
    let title = match (kind, locale) {
        (ScheduleKind::MorningSummary, Tr) => "Sabah trafik özeti",
        (ScheduleKind::MorningSummary, En) => "Morning traffic summary",
        (ScheduleKind::EveningSummary, Tr) => "Akşam trafik özeti",
        (ScheduleKind::EveningSummary, En) => "Evening traffic summary",
        (ScheduleKind::Reminder, Tr) => "Yola çıkma vakti",
        (ScheduleKind::Reminder, En) => "Time to leave",
    };
    let lines: Vec<_> = statuses
        .iter()
        .map(|status| format_status(status, locale))
        .collect();
    let body = match (lines.is_empty(), locale) {
        (true, Tr) => "Şu an güncel trafik verisi yok.".to_owned(),
        (true, En) => "There is no current traffic data.".to_owned(),
        (false, _) => lines.join("\n"),
    };
    PushText {
        title: title.to_owned(),
        body,
    }
}

pub fn build_snow_alert_text(plateau_name: &str, warning: SnowWarning, locale: Locale) -> PushText {
    let (headline, body) = match (warning, locale) {
        (SnowWarning::SnowChains, Tr) => (
            "kar yağıyor",
            "Zincir gerekebilir. Hava tahminine dayanır, yol raporu değildir.",
        ),
        (SnowWarning::SnowChains, En) => (
            "it is snowing",
            "Chains may be needed. Based on a forecast, not a road report.",
        ),
        (SnowWarning::SnowTomorrow, Tr) => (
            "yarın kar bekleniyor",
            "Yola çıkmadan önce hava durumuna bakın.",
        ),
        (SnowWarning::SnowTomorrow, En) => (
            "snow expected tomorrow",
            "Check the weather before you set out.",
        ),
    };
    PushText {
        title: format!("{plateau_name}: {headline}"),
        body: body.to_owned(),
    }
}

fn format_status(status: &RouteStatus, locale: Locale) -> String {
    let name = format_route_name(status.route, locale);
    match (status.fresh_reading, locale) {
        (Some(reading), _) => format!("{name}: {}", format_travel_time(reading, locale)),
        (None, Tr) => format!("{name}: güncel trafik verisi yok"),
        (None, En) => format!("{name}: no current traffic data"),
    }
}

fn format_route_name(route: &CatalogueRoute, locale: Locale) -> String {
    let direction = match locale {
        Tr => &route.direction,
        En => &route.direction_en,
    };
    match direction {
        Some(direction) => format!("{} · {direction}", route.name),
        None => route.name.clone(),
    }
}

/// The delay is the difference of the rounded times, as on the app's screens.
fn format_travel_time(reading: &Reading, locale: Locale) -> String {
    let round_to_minutes = |seconds: i32| (seconds + 30) / 60;
    let minutes = round_to_minutes(reading.current_seconds);
    match (minutes - round_to_minutes(reading.normal_seconds), locale) {
        (..=0, Tr) => format!("{minutes} dk, gecikme yok"),
        (..=0, En) => format!("{minutes} min, no delay"),
        (delay, Tr) => format!("{minutes} dk (+{delay} dk gecikme)"),
        (delay, En) => format!("{minutes} min (+{delay} min delay)"),
    }
}
