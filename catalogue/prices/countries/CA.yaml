currency: CAD
# Local currency per reference dollar, by category.
scales: {produce: 4.4, meat_fish: 3.4, grains_starch: 3.7, dairy_eggs: 1.7, spices_condiments: 3.8, oils: 2.2, canned_dry: 2.3, other: 1.8}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  african_aubergine: 12
  apple: 5.5
  attieke: 11
  baguette: 10
  banana: 1.75
  black_eyed_peas: 5.5
  carrot: 3.2
  cassava: 4.4
  cassava_leaves: 11
  chicken: 8
  chicken_breast: 15
  chicken_thigh: 9
  egg: 7
  fresh_coriander: 30
  green_plantain: 3
  milk: 2
  minced_beef: 16
  okra: 10
  onion: 3.6
  palm_oil: 10
  parsley: 35
  peanut_paste: 7
  plantain: 3
  potato: 2.8
  prawns: 24
  ripe_plantain: 3
  scotch_bonnet: 22
  smoked_fish: 30
  tomato: 5.5
  vegetable_oil: 3.8
  wheat_flour: 2
  yam: 7
