//! The life cycle of the `serve` command.

use std::{net::SocketAddr, sync::Arc, time::Duration};

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::{net::TcpListener, signal, time};

use crate::{
    chat, clock::SystemClock, config::Config, database, http, jobs, realtime, state::AppState,
    universities,
};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

pub async fn run_server(config: Config) -> anyhow::Result<()> {
    let pool = database::connect_and_migrate(&config.database).await?;
    universities::load_starter_catalogue(&pool).await?;
    let state = AppState::new(config, pool, Arc::new(SystemClock))?;
    let event_listener = realtime::connect_listener(&state).await?;
    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);

    let services = async {
        tokio::try_join!(
            serve_http(listener, &state),
            jobs::run_worker(&state),
            jobs::run_scheduler(&state),
            realtime::run_event_bus(&state, event_listener),
            realtime::run_heartbeats(&state),
            chat::run_notification_timer(&state),
        )
    };
    tokio::select! {
        result = services => result.map(drop),
        result = shut_down_on_signal(&state) => result,
    }
}

async fn serve_http(listener: TcpListener, state: &AppState) -> anyhow::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });
    let router = http::build_router(state.clone());
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
    .await?;
    Ok(())
}

/// Asks the services to finish their work, and returns if they outlast `SHUTDOWN_TIMEOUT`.
async fn shut_down_on_signal(state: &AppState) -> anyhow::Result<()> {
    wait_for_signal().await?;
    tracing::info!("shutting down");
    state.shutdown.cancel();
    time::sleep(SHUTDOWN_TIMEOUT).await;
    tracing::warn!("requests or jobs were still running after {SHUTDOWN_TIMEOUT:?}");
    Ok(())
}

#[cfg(unix)]
async fn wait_for_signal() -> std::io::Result<()> {
    let mut terminate = signal::unix::signal(signal::unix::SignalKind::terminate())?;
    tokio::select! {
        result = signal::ctrl_c() => result,
        _ = terminate.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_signal() -> std::io::Result<()> {
    signal::ctrl_c().await
}
