currency: XOF
# Local currency per reference dollar, by category.
scales: {produce: 530, meat_fish: 540, grains_starch: 520, dairy_eggs: 600, spices_condiments: 540, oils: 520, canned_dry: 560, other: 560}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  baguette: 750
  beef: 3400
  black_eyed_peas: 725
  cassava: 200
  chicken: 2200
  dried_maize: 240
  egg: 1750
  fermented_maize_dough: 350
  fonio: 1100
  gari: 425
  green_chilli: 1200
  kenkey: 450
  mackerel: 1300
  maize_flour: 350
  milk: 1100
  onion: 600
  orange: 300
  palm_nut_pulp: 1000
  palm_oil: 1050
  pineapple: 325
  rice: 600
  smoked_fish: 2600
  sugar: 675
  tofu: 1300
  tomato: 650
  yam: 450
