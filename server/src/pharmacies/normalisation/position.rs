use crate::geometry::Position;

/// Corrects swapped coordinates. Returns `None` when neither order is in the province.
pub fn normalise_position(lat: Option<f64>, lng: Option<f64>) -> Option<Position> {
    let (lat, lng) = lat.zip(lng)?;
    [Position { lat, lng }, Position { lat: lng, lng: lat }]
        .into_iter()
        .find(|position| position.is_in_province())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn corrects_swapped_coordinates() {
        let position = normalise_position(Some(39.73), Some(41.0)).unwrap();

        assert_eq!((position.lat, position.lng), (41.0, 39.73));
    }

    #[test]
    fn rejects_a_position_outside_the_province() {
        for (lat, lng) in [
            (0.0, 0.0),
            (41.0, 0.0),
            (0.0, 39.73),
            (41.0, 28.97),
            (f64::NAN, 39.73),
        ] {
            assert_eq!(
                normalise_position(Some(lat), Some(lng)),
                None,
                "{lat},{lng}"
            );
        }
    }
}
