use chrono::{DateTime, Utc};

use super::{
    model::{Flight, FlightDirection, FlightRecord},
    repository,
    rules::{classify_status, compute_delay, is_in_board_window, is_withdrawn},
};
use crate::{
    context::AppContext,
    snapshots::{List, SnapshotBody},
};

pub fn get_board_key(direction: FlightDirection) -> &'static str {
    match direction {
        FlightDirection::Arr => "flights/arr",
        FlightDirection::Dep => "flights/dep",
    }
}

pub async fn build_boards(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let mut bodies = Vec::new();
    for direction in [FlightDirection::Arr, FlightDirection::Dep] {
        let records = repository::load_flights(&context.pool, direction).await?;
        let board = build_board(records, context.clock.now());
        bodies.push(SnapshotBody::new(get_board_key(direction), &board)?);
    }
    Ok(bodies)
}

fn build_board(mut records: Vec<FlightRecord>, now: DateTime<Utc>) -> List<Flight> {
    // Not the feed's last success: an empty read must not make stored flights look current.
    let updated_at = records.iter().map(|record| record.listed_at).max();
    if let Some(updated_at) = updated_at {
        records
            .retain(|record| is_in_board_window(record, now) && !is_withdrawn(record, updated_at));
    }
    List {
        items: records.into_iter().map(convert_record).collect(),
        updated_at,
    }
}

fn convert_record(record: FlightRecord) -> Flight {
    Flight {
        status: classify_status(&record),
        delay_min: compute_delay(&record).num_minutes(),
        id: record.id,
        number: record.number,
        direction: record.direction,
        city: record.city,
        scheduled: record.scheduled,
        actual: record.actual,
        gate: record.gate,
        belt: record.belt,
    }
}
