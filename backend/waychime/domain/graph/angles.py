"""The angle thresholds that route costs and maneuvers share."""

# A walker perceives a direction as the bearing over this distance.
BEARING_DISTANCE_M = 10

MAX_STRAIGHT_ANGLE_DEG = 20
MAX_SLIGHT_ANGLE_DEG = 45
MAX_TURN_ANGLE_DEG = 135
MAX_SHARP_ANGLE_DEG = 160
