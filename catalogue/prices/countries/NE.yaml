currency: XOF
# Local currency per reference dollar, by category.
scales: {produce: 510, meat_fish: 480, grains_starch: 540, dairy_eggs: 580, spices_condiments: 520, oils: 530, canned_dry: 520, other: 560}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  baguette: 800
  beef: 2900
  black_eyed_peas: 450
  boneless_lamb: 3800
  chicken: 2600
  cowpea_flour: 700
  dates: 1400
  egg: 1900
  ghee: 4000
  goat: 2700
  green_plantain: 850
  kuli_kuli: 850
  lamb: 3100
  maize_flour: 400
  millet: 280
  millet_flour: 400
  millet_grits: 450
  moringa_leaves: 650
  onion: 350
  peanut_oil: 1300
  peanut_paste: 1100
  plantain: 850
  red_onion: 350
  rice: 525
  ripe_plantain: 850
  sorghum: 250
  sorghum_flour: 375
  soured_milk: 700
  sugar: 700
  tomato: 550
  yam: 650
