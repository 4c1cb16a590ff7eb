title: {fr: Banku et tilapia grillé, en: Banku and grilled tilapia}
summary:
  fr: Boule acidulée de maïs et de manioc, poisson grillé et piment cru, la sortie du vendredi soir à Accra.
  en: A sour ball of maize and cassava, grilled fish and raw pepper sauce, Friday night out in Accra.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: sometimes
keeps: 1
goes_with: [gh-shito, gh-green-pepper-sauce]
starch: {side: gh-banku, dish: {fr: Tilapia grillé, en: Grilled tilapia}, alternatives: [gh-kenkey, gh-akple]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: chunky red, toppings: [fish brown, onion, pepper green]}
ingredients:
  - 1.4 kg tilapia | vidés et écaillés | gutted and scaled
  - 500 g fermented_maize_dough for_starch
  - 250 g cassava_dough for_starch
  - 700 ml water for_starch
  - 30 g ginger
  - 3 clove garlic
  - 0.5 tsp aniseed
  - 2 tbsp vegetable_oil
  - 4 tomato
  - 1 onion
  - 2 scotch_bonnet optional
  - 0.5 tsp salt for_starch
  - salt
steps:
  - fr: Broyez le gingembre, l’ail et l’anis avec l’huile et du sel. Frottez-en les tilapias entaillés.
    en: Grind the ginger, garlic and aniseed with the oil and salt. Rub into the slashed tilapia.
  - fr: Délayez la pâte de maïs et la pâte de manioc dans l’eau salée. Tournez sur feu moyen jusqu’à ce que cela prenne, puis cuisez 20 min en écrasant contre la paroi. Formez des boules.
    en: Mix the maize dough and cassava dough with the salted water. Stir over medium heat until it thickens, then knead against the pot for 20 min. Shape into balls.
    for_starch: true
  - fr: Grillez les poissons 9 min de chaque côté, jusqu’à ce que la peau noircisse par endroits et que la chair soit opaque.
    en: Grill the fish for 9 min on each side, until the skin chars in places and the flesh is opaque.
  - fr: Écrasez les piments, l’oignon puis les tomates avec du sel dans un mortier. Servez cette sauce crue avec le poisson.
    en: Grind the Scotch bonnets, onion and then tomatoes with salt in an asanka or mortar. Serve it raw with the fish.
