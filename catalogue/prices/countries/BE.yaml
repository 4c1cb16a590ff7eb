currency: EUR
# Local currency per reference dollar, by category.
scales: {produce: 2.55, meat_fish: 2.35, grains_starch: 2.15, dairy_eggs: 1.05, spices_condiments: 2.2, oils: 1.35, canned_dry: 1.55, other: 1.1}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  african_aubergine: 7
  apple: 2.5
  attieke: 5.5
  baguette: 4.2
  banana: 1.9
  black_eyed_peas: 4
  carrot: 1.3
  cassava: 3.3
  cassava_flour: 3.5
  cassava_leaves: 6
  cassava_stick: 5.5
  chicken: 6
  chicken_thigh: 6.3
  egg: 4.8
  fresh_coriander: 24
  kidney_beans: 4
  milk: 1.1
  minced_beef: 12
  okra: 7.5
  onion: 1.5
  palm_oil: 6
  parsley: 22
  peanut_paste: 7
  potato: 1.5
  prawns: 16
  scotch_bonnet: 15
  smoked_fish: 19
  vegetable_oil: 2.3
  wheat_flour: 1
  yam: 4.2
