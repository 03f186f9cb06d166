#[test]
fn committed_document_matches_the_handlers() {
    let generated = yoroz_server::api::build_openapi().to_pretty_json().unwrap();

    assert!(
        include_str!("../../openapi.json").trim_end() == generated,
        "server/openapi.json is out of date: run `npm run api:generate`"
    );
}
