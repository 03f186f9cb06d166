use actix_web::{
    test::{TestRequest, init_service},
    web::Data,
};
use sqlx::PgPool;
use yoroz_server::api::{WriteRateLimiter, build_app};

use super::*;

#[sqlx::test]
async fn plans_without_the_database_while_nothing_changes(pool: PgPool) {
    let server = TestServer::spawn(pool.clone()).await;
    // Each worker has its own cache, and a client cannot choose its worker.
    let worker = init_service(build_app(
        Data::new(server.context.clone()),
        Data::from(server.publisher.store()),
        Data::new(WriteRateLimiter::new(&server.context.config)),
    ))
    .await;
    let send_request = || {
        TestRequest::post()
            .uri("/route-plans")
            .set_json(build_plan_request(BESIRLI, KTU))
            .send_request(&worker)
    };
    send_request().await;

    pool.close().await;

    assert_eq!(send_request().await.status(), 200);
}
