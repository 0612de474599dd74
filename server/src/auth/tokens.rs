use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

/// A token names a session. It has no `exp` claim, because the session's row holds the expiry and
/// use extends it.
#[derive(Deserialize, Serialize)]
struct Claims {
    sid: Uuid,
}

pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub(super) fn encode_token(&self, session_id: Uuid) -> anyhow::Result<String> {
        let (header, claims) = (Header::new(Algorithm::HS256), Claims { sid: session_id });
        Ok(jsonwebtoken::encode(&header, &claims, &self.encoding_key)?)
    }

    pub(super) fn decode_session_id(&self, token: &str) -> Option<Uuid> {
        let token = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        token.ok().map(|token| token.claims.sid)
    }
}
