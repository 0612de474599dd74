use chrono::TimeDelta;
use semestead_server::jobs;

use crate::support::spawn_test_app;

const EMAIL: &str = "ana@uni.example";

#[tokio::test]
async fn worker_runs_enqueued_job_and_stops_at_shutdown() {
    let app = spawn_test_app().await;
    let client = async {
        app.start_sign_in(EMAIL).await;
        app.smtp.wait_for_mail(EMAIL).await;
        app.state.shutdown.cancel();
    };

    let (worker_result, ()) = tokio::join!(jobs::run_worker(&app.state), client);

    worker_result.unwrap();
    assert_eq!(app.count_rows("jobs").await, 0);
}

#[tokio::test]
async fn failed_job_is_retried_after_backoff() {
    let app = spawn_test_app().await;
    app.smtp.set_recipient_reply("451 Try again later");
    app.start_sign_in(EMAIL).await;
    app.run_jobs().await;
    app.smtp.set_recipient_reply("250 OK");

    app.run_jobs().await;
    let count_before_backoff = app.smtp.get_mails(EMAIL).len();
    app.clock.advance_time(TimeDelta::seconds(2));
    app.run_jobs().await;

    assert_eq!(count_before_backoff, 0);
    assert_eq!(app.smtp.get_mails(EMAIL).len(), 1);
}

#[tokio::test]
async fn mail_to_unknown_recipient_is_not_retried() {
    let app = spawn_test_app().await;
    app.smtp.set_recipient_reply("550 No such user");
    app.start_sign_in(EMAIL).await;

    app.run_jobs().await;

    assert_eq!(app.count_rows("jobs").await, 0);
}

#[tokio::test]
async fn job_of_stopped_worker_runs_again_after_its_lease() {
    let app = spawn_test_app().await;
    app.start_sign_in(EMAIL).await;
    let mut code_lock = app.pool.begin().await.unwrap();
    sqlx::query("LOCK email_codes")
        .execute(&mut *code_lock)
        .await
        .unwrap();
    let wait_until_claimed =
        async { while app.count_rows("jobs WHERE attempt_count = 1").await == 0 {} };
    tokio::select! {
        () = app.run_jobs() => panic!("the job finished although email_codes is locked"),
        () = wait_until_claimed => code_lock.rollback().await.unwrap(),
    }

    app.clock.advance_time(TimeDelta::seconds(90));
    app.spawn_second_instance().await.run_jobs().await;

    assert_eq!(app.smtp.get_mails(EMAIL).len(), 1);
}

#[tokio::test]
async fn two_instances_run_each_job_once() {
    let app = spawn_test_app().await;
    let second_app = app.spawn_second_instance().await;
    let emails: Vec<String> = (0..6)
        .map(|index| format!("user{index}@uni.example"))
        .collect();
    for email in &emails {
        app.start_sign_in(email).await;
    }

    tokio::join!(app.run_jobs(), second_app.run_jobs());

    let mail_counts: Vec<usize> = emails
        .iter()
        .map(|email| app.smtp.get_mails(email).len())
        .collect();
    assert_eq!(mail_counts, [1; 6]);
}

#[tokio::test]
async fn two_instances_enqueue_each_timed_job_once() {
    let app = spawn_test_app().await;
    let second_app = app.spawn_second_instance().await;

    tokio::try_join!(
        jobs::enqueue_timed_jobs(&app.state),
        jobs::enqueue_timed_jobs(&second_app.state)
    )
    .unwrap();

    assert_eq!(
        app.count_rows("jobs").await,
        app.count_rows("timed_jobs").await
    );
}

#[tokio::test]
async fn timed_jobs_delete_expired_rows() {
    let app = spawn_test_app().await;
    app.create_user().await;
    app.request_sign_in_code(EMAIL).await;
    app.run_timed_jobs().await;
    app.clock.advance_time(TimeDelta::days(90));

    app.run_timed_jobs().await;

    for table in ["email_codes", "sessions", "rate_limit_counters"] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn timed_jobs_keep_current_rows() {
    let app = spawn_test_app().await;
    app.create_user().await;
    app.request_sign_in_code(EMAIL).await;

    app.run_timed_jobs().await;

    for table in ["email_codes", "sessions", "rate_limit_counters"] {
        assert!(app.count_rows(table).await > 0, "{table}");
    }
}
