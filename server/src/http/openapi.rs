use utoipa::{
    OpenApi,
    openapi::{
        self, Content, PathItem, Ref, ResponseBuilder,
        path::Operation,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{
    chat::ConversationKind,
    error::ApiError,
    listings::search::ListingSort,
    media::ImageSize,
    notifications::Notification,
    policies::PolicyPage,
    realtime::{ClientEvent, ServerEvent},
};

/// `components` lists the schemas that no request or response body refers to, such as the enums
/// of query parameters.
#[derive(OpenApi)]
#[openapi(
    info(title = "Semestead API"),
    security(("bearer" = [])),
    components(schemas(ApiError, ClientEvent, ConversationKind, Notification, ServerEvent, ImageSize, ListingSort, PolicyPage))
)]
struct BaseDocument;

/// Derives the document from the handlers. An operation id is the name of its handler.
pub fn build_openapi() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(super::collect_routes().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    for path_item in document.paths.paths.values_mut() {
        iterate_operations(path_item).for_each(add_error_response);
    }
    document
}

fn iterate_operations(item: &mut PathItem) -> impl Iterator<Item = &mut Operation> {
    [
        &mut item.get,
        &mut item.post,
        &mut item.put,
        &mut item.patch,
        &mut item.delete,
    ]
    .into_iter()
    .flatten()
}

fn add_error_response(operation: &mut Operation) {
    let content = Content::new(Some(Ref::from_schema_name("ApiError")));
    let response = ResponseBuilder::new()
        .description("The request failed")
        .content("application/json", content);
    let responses = &mut operation.responses.responses;
    responses.insert("default".to_owned(), response.into());
}
