//! Prints the OpenAPI document. `npm run api:generate` writes it to `openapi.json`.

fn main() -> anyhow::Result<()> {
    println!("{}", yoroz_server::api::build_openapi().to_pretty_json()?);
    Ok(())
}
