title: {fr: Maïs et haricots bouillis, en: Boiled maize and beans}
summary:
  fr: Grains entiers cuits ensemble et graissés au karité, le repas porté aux travailleurs des champs.
  en: Whole grains cooked together and enriched with shea butter, the meal carried out to field workers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
frequency: sometimes
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Couvrez le maïs sec d’eau froide et laissez-le tremper.
  en: Cover the dried maize with cold water and let it soak.
art: {vessel: calabash, plating: pool, base: beans gold, toppings: [beans brown, onion]}
ingredients:
  - 200 g dried_maize
  - 220 g black_eyed_peas
  - 2 l water
  - 1 pinch potash
  - 3 tbsp shea_butter
  - 1 onion | émincé | sliced
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: Portez à ébullition le maïs égoutté, l’eau et la potasse, puis cuisez 1 h à couvert, à feu doux.
    en: Bring the drained maize, water and potash to the boil, then cook, covered, for 1 h on low.
  - fr: Ajoutez le niébé, faites bouillir 10 min à feu vif, puis laissez mijoter 45 min, jusqu’à ce que tout soit tendre, en ajoutant de l’eau au besoin. Salez.
    en: Add the beans, raise the heat for 10 min of hard boiling, then simmer for 45 min, until everything is tender, adding water if needed. Season.
  - fr: Faites brunir l’oignon 7 min dans le beurre de karité, ce qui adoucit son odeur.
    en: Brown the onion in the shea butter for 7 min, which tames its smell.
  - fr: Versez sur les grains égouttés, avec le piment.
    en: Pour over the drained grains, with the chilli powder.
