use crate::features::Feature;

pub fn create_feature() -> Feature {
    Feature::default()
}
