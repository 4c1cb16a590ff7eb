currency: XOF
# Local currency per reference dollar, by category.
scales: {produce: 530, meat_fish: 550, grains_starch: 520, dairy_eggs: 600, spices_condiments: 540, oils: 520, canned_dry: 560, other: 560}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  baguette: 750
  beef: 3500
  black_eyed_peas: 700
  cassava: 200
  chicken: 2200
  crab: 1800
  dried_maize: 240
  fermented_maize_starch: 400
  gari: 400
  green_chilli: 1200
  mackerel: 1400
  maize_flour: 350
  milk: 1100
  onion: 600
  orange: 275
  palm_nut_pulp: 1000
  palm_oil: 1050
  pineapple: 275
  rice: 600
  smoked_fish: 2600
  sugar: 625
  tapioca: 750
  tomato: 600
  wagashi: 2600
  yam: 450
  yam_flour: 850
