//! Writes `openapi.json` from the handlers. `npm run api:generate` runs it.

fn main() -> anyhow::Result<()> {
    let document = yoroz_server::api::build_openapi().to_pretty_json()?;
    let output_path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    Ok(std::fs::write(output_path, document + "\n")?)
}
