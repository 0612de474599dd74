//! The WebSocket: its events, their delivery across server instances, and presence.

mod bus;
mod events;
mod presence;
mod registry;
mod routes;
mod socket;

pub use self::{
    bus::{EventBus, connect_listener, publish_event, run_event_bus},
    events::{ClientEvent, ServerEvent},
    presence::{record_heartbeat, run_heartbeats},
    routes::create_router,
};
