use super::model::Place;
use crate::{
    context::AppContext,
    snapshots::{List, SnapshotBody},
};

pub const PLACE_LIST_KEY: &str = "places";

/// A landmark replaces the junction that is named after it.
pub async fn build_place_list(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let items = sqlx::query_as!(
        Place,
        r#"SELECT DISTINCT ON (name) id AS "id!", name AS "name!", kind AS "kind!: _",
                  lat AS "lat!", lng AS "lng!"
           FROM (SELECT id, name, 'landmark'::place_kind AS kind, lat, lng FROM landmarks
                 UNION ALL
                 SELECT id, name, 'junction', lat, lng FROM junctions) AS places
           ORDER BY name, kind"#
    )
    .fetch_all(&context.pool)
    .await?;
    let list = List {
        items,
        updated_at: None,
    };
    Ok(vec![SnapshotBody::new(PLACE_LIST_KEY, &list)?])
}
