use std::time::Duration;

use anyhow::Context;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{
        Mailbox, MessageBuilder, MultiPart, SinglePart,
        header::{ContentType, HeaderName, HeaderValue},
    },
};

use crate::config::Config;

const SMTP_TIMEOUT: Duration = Duration::from_secs(15);

/// Sends plain-text mail. Only jobs call it, so that an SMTP outage delays mail and loses none.
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("SMTP_URL is invalid")?
            .timeout(Some(SMTP_TIMEOUT))
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }

    /// Returns an error when a retry can succeed. A mail that the server refuses for its recipient
    /// is logged and dropped.
    pub async fn send_mail(
        &self,
        recipient: &str,
        subject: &str,
        body: &str,
    ) -> anyhow::Result<()> {
        let message = self
            .start_message(recipient, subject)?
            .header(ContentType::TEXT_PLAIN);
        self.deliver_message(message.body(body.to_owned())?).await
    }

    /// `send_mail` with the one-click unsubscribe headers of RFC 8058.
    pub async fn send_list_mail(
        &self,
        recipient: &str,
        subject: &str,
        body: &str,
        unsubscribe_url: &str,
    ) -> anyhow::Result<()> {
        let create_header =
            |name, value| HeaderValue::new(HeaderName::new_from_ascii_str(name), value);
        let message = self
            .start_message(recipient, subject)?
            .raw_header(create_header(
                "List-Unsubscribe",
                format!("<{unsubscribe_url}>"),
            ))
            .raw_header(create_header(
                "List-Unsubscribe-Post",
                "List-Unsubscribe=One-Click".into(),
            ))
            .header(ContentType::TEXT_PLAIN);
        self.deliver_message(message.body(body.to_owned())?).await
    }

    /// `send_mail` with one attachment.
    pub async fn send_mail_with_attachment(
        &self,
        recipient: &str,
        subject: &str,
        body: &str,
        attachment: SinglePart,
    ) -> anyhow::Result<()> {
        let parts = MultiPart::mixed()
            .singlepart(SinglePart::plain(body.to_owned()))
            .singlepart(attachment);
        let message = self.start_message(recipient, subject)?;
        self.deliver_message(message.multipart(parts)?).await
    }

    fn start_message(&self, recipient: &str, subject: &str) -> anyhow::Result<MessageBuilder> {
        Ok(Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(subject))
    }

    async fn deliver_message(&self, message: Message) -> anyhow::Result<()> {
        let Err(error) = self.transport.send(message).await else {
            return Ok(());
        };
        // The text of an SMTP reply often quotes the recipient, so only its code is logged.
        match error.status().map(u16::from) {
            Some(status @ (501 | 550..=553)) => {
                tracing::warn!(status, "SMTP server refused a mail permanently");
                Ok(())
            }
            Some(status) => anyhow::bail!("SMTP server answered {status}"),
            None => Err(error).context("cannot reach SMTP_URL"),
        }
    }
}
