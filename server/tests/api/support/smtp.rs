use std::{io, net::SocketAddr, sync::Arc, sync::Mutex};

use mail_parser::MessageParser;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
    sync::watch,
};

#[derive(Clone, Debug)]
pub struct CapturedMail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
    pub unsubscribe_header: Option<String>,
    pub attachment: Option<String>,
}

/// An SMTP server on loopback that keeps what it receives.
#[derive(Clone)]
pub struct FakeSmtpServer {
    pub address: SocketAddr,
    mails: watch::Sender<Vec<CapturedMail>>,
    recipient_reply: Arc<Mutex<&'static str>>,
}

pub async fn spawn_smtp_server() -> FakeSmtpServer {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let server = FakeSmtpServer {
        address: listener.local_addr().unwrap(),
        mails: watch::Sender::default(),
        recipient_reply: Arc::new(Mutex::new("250 OK")),
    };
    let acceptor = server.clone();
    tokio::spawn(async move {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(acceptor.clone().serve_connection(stream));
        }
    });
    server
}

impl FakeSmtpServer {
    /// Sets the reply to `RCPT TO`, such as "451 Try again later".
    pub fn set_recipient_reply(&self, reply: &'static str) {
        *self.recipient_reply.lock().unwrap() = reply;
    }

    /// Returns the mails to `recipient`, oldest first.
    pub fn get_mails(&self, recipient: &str) -> Vec<CapturedMail> {
        let mails = self.mails.borrow();
        mails
            .iter()
            .filter(|mail| mail.recipient == recipient)
            .cloned()
            .collect()
    }

    pub async fn wait_for_mail(&self, recipient: &str) {
        let mut receiver = self.mails.subscribe();
        let arrival =
            receiver.wait_for(|mails| mails.iter().any(|mail| mail.recipient == recipient));
        arrival.await.unwrap();
    }

    async fn serve_connection(self, mut stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 localhost\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut source = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    source += line.strip_prefix('.').unwrap_or(&line);
                    source += "\r\n";
                }
                self.mails
                    .send_modify(|mails| mails.push(parse_mail(&source)));
            }
            let is_recipient = command.starts_with("RCPT");
            let reply = if is_recipient {
                *self.recipient_reply.lock().unwrap()
            } else {
                "250 OK"
            };
            writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
        }
        Ok(())
    }
}

fn parse_mail(source: &str) -> CapturedMail {
    let message = MessageParser::default().parse(source).unwrap();
    let recipient = message.to().and_then(|to| to.first()?.address()).unwrap();
    CapturedMail {
        recipient: recipient.to_owned(),
        unsubscribe_header: message.header_raw("List-Unsubscribe").map(str::to_owned),
        subject: message.subject().unwrap().to_owned(),
        body: message.body_text(0).unwrap().into_owned(),
        attachment: message
            .attachment(0)
            .map(|part| String::from_utf8_lossy(part.contents()).into_owned()),
    }
}
