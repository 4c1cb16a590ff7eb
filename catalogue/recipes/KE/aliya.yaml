title: {fr: Aliya, en: Aliya}
aliases: [aliia]
summary:
  fr: Bœuf séché mijoté au ghee et au lait, mets luo servi avec un ugali de sorgho.
  en: Dried beef simmered with ghee and milk, a Luo delicacy served with sorghum ugali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
frequency: regional
keeps: 3
goes_with: [ke-terere]
starch: {side: tz-ugali-wa-mtama, dish: {fr: Aliya, en: Aliya}, alternatives: [ke-ugali]}
art: {vessel: calabash, plating: beside, base: ball brown, sauce: creamy tan, toppings: [meat dark_brown]}
ingredients:
  - 250 g dried_beef
  - 800 ml water
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - 1 onion | haché | chopped
  - 2 tbsp ghee
  - 2 tomato | hachées | chopped
  - 200 ml milk
  - 220 g sorghum_flour for_starch
  - 100 g maize_flour for_starch
steps:
  - fr: Rincez le bœuf séché à l’eau chaude, coupez-le et faites-le frémir 1 h 30 à couvert dans l’eau, jusqu’à ce qu’il s’effiloche.
    en: Rinse the dried beef in hot water, cut it up and simmer, covered, in the water for 1 h 30, until it frays.
  - fr: Faites dorer l’oignon dans le ghee 5 min, ajoutez les tomates, puis la viande et ce qui reste de son jus.
    en: Brown the onion in the ghee for 5 min, add the tomatoes, then the meat and what is left of its liquid.
  - fr: Versez le lait et laissez épaissir 15 min sans bouillir.
    en: Pour in the milk and let it thicken for 15 min without boiling.
  - fr: Pendant ce temps, tournez la farine de sorgho et la farine de maïs 15 min dans l’eau bouillante, pour un ugali rouge et dense.
    en: Meanwhile, stir the sorghum flour and maize flour in the boiling water for 15 min, for a dense red ugali.
    for_starch: true
