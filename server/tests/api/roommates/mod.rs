mod deck;
mod matches;
mod privacy;
mod privacy_properties;
mod profiles;
mod score;
mod swipes;
