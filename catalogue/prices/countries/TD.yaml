currency: XAF
# Local currency per reference dollar, by category.
scales: {produce: 560, meat_fish: 490, grains_starch: 590, dairy_eggs: 620, spices_condiments: 560, oils: 620, canned_dry: 550, other: 620}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  baguette: 850
  beef: 2700
  beef_on_bone: 2200
  black_eyed_peas: 600
  camel: 2500
  capitaine: 3500
  chicken: 2900
  dried_okra: 1800
  egg: 2400
  garlic: 1700
  ghee: 3800
  goat: 2600
  green_plantain: 900
  lamb: 2900
  lamb_chops: 3300
  maize_flour: 450
  millet: 320
  millet_flour: 450
  onion: 475
  peanut_oil: 1450
  peanut_paste: 1100
  plantain: 900
  potato: 850
  raw_peanuts: 650
  rice: 650
  ripe_plantain: 900
  sesame_seeds: 1000
  sorghum: 270
  sorghum_flour: 400
  soured_milk: 750
  sugar: 1000
  tomato: 650
