mod deck;
mod matches;
mod privacy;
mod privacy_properties;
mod profiles;
mod ranking;
mod score;
mod swipes;
