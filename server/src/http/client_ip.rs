use std::net::{IpAddr, SocketAddr};

use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};
use ipnet::{IpNet, Ipv6Net};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

const IPV6_SUBNET_PREFIX_LENGTH: u8 = 64;

/// The caller's address. `X-Forwarded-For` counts only as far as `TRUSTED_PROXIES` wrote it.
pub struct ClientIp(IpAddr);

impl ClientIp {
    /// An IPv6 client can choose any address of its subnet, so the subnet is what is counted.
    pub fn to_rate_limit_subject(&self) -> String {
        match self.0 {
            IpAddr::V4(address) => address.to_string(),
            IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_SUBNET_PREFIX_LENGTH)
                .trunc()
                .to_string(),
        }
    }
}

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let trusted_proxies = &state.config.trusted_proxies;
        Ok(Self(resolve_client_ip(
            peer.ip(),
            &parts.headers,
            trusted_proxies,
        )))
    }
}

/// Walks from the peer back through the forwarded addresses, up to the first that is no proxy.
fn resolve_client_ip(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let forwarded_addresses = headers
        .get_all("x-forwarded-for")
        .into_iter()
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .rev()
        .map_while(parse_forwarded_address);
    let mut client = peer.to_canonical();
    for address in forwarded_addresses {
        if !trusted_proxies.iter().any(|proxy| proxy.contains(&client)) {
            break;
        }
        client = address.to_canonical();
    }
    client
}

/// Some proxies append the client's port.
fn parse_forwarded_address(text: &str) -> Option<IpAddr> {
    let text = text.trim();
    let socket_address = text.parse::<SocketAddr>();
    socket_address
        .map(|address| address.ip())
        .or_else(|_| text.parse())
        .ok()
}
