use std::{
    io::{self, IsTerminal},
    path::PathBuf,
    process::ExitCode,
};

use clap::{Parser, Subcommand};
use mimalloc::MiMalloc;
use semestead_server::{
    config::{Config, Environment},
    database, http, server, universities, users,
};
use sqlx::PgPool;
use tracing_subscriber::EnvFilter;

/// A search spends a tenth of its time in the system's allocator.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

/// The Semestead API server. Settings are environment variables: see docs/operations.md.
#[derive(Parser)]
#[command(version)]
struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Migrate the database, load the starter catalogue and serve the API
    Serve,
    /// Apply pending database migrations
    Migrate,
    /// Give the moderator role to the account with this email address
    GrantModerator { email: String },
    /// Take the moderator role from the account with this email address
    RevokeModerator { email: String },
    /// Add and update universities from a CSV file: see docs/catalogue.md
    ImportUniversities { file: PathBuf },
    /// Print the OpenAPI document
    ExportOpenapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    let cli = Cli::parse();
    initialize_tracing();
    match run_command(cli.command).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

fn initialize_tracing() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,semestead_server=info"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(io::stderr().is_terminal())
        .with_writer(io::stderr)
        .init();
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    let environment = Environment::from_process();
    match command {
        Command::Serve => server::run_server(Config::parse(&environment)?).await?,
        Command::Migrate => open_database(&environment).await?.close().await,
        Command::GrantModerator { email } => {
            users::grant_moderator_role(&open_database(&environment).await?, &email).await?;
            println!("{email} is a moderator");
        }
        Command::RevokeModerator { email } => {
            users::revoke_moderator_role(&open_database(&environment).await?, &email).await?;
            println!("{email} is not a moderator");
        }
        Command::ImportUniversities { file } => {
            let pool = open_database(&environment).await?;
            universities::load_starter_catalogue(&pool).await?;
            println!("{}", universities::import_universities(&pool, &file).await?);
        }
        Command::ExportOpenapi => println!("{}", http::build_openapi().to_pretty_json()?),
    }
    Ok(())
}

async fn open_database(environment: &Environment) -> anyhow::Result<PgPool> {
    database::connect_and_migrate(&database::DatabaseConfig::parse(environment)?).await
}
