title: {fr: Ragoût de chèvre swazi, en: Swazi goat stew}
summary:
  fr: La chèvre des réunions de famille, cuite longuement sur l’os dans la marmite à trois pieds.
  en: The goat of family gatherings, cooked slowly on the bone in a three-legged pot.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 145
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Ragoût de chèvre swazi, en: Swazi goat stew}, alternatives: [za-samp, ci-riz-blanc, bw-bogobe]}
art: {vessel: clay, plating: beside, base: ball white, sauce: chunky brown, toppings: [meat, carrot]}
ingredients:
  - 1.4 kg goat | avec l’os, en morceaux | on the bone, in pieces
  - 1 l water
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 tomato | hachées | chopped
  - 3 carrot | en tronçons | in chunks
  - 1 green_chilli optional
  - 500 g maize_flour for_starch
  - salt
steps:
  - fr: Faites cuire la chèvre 1 h 30 à couvert dans l’eau salée. Sortez-la et gardez le bouillon.
    en: Cook the goat, covered, in the salted water for 1 h 30. Lift it out and keep the broth.
  - fr: Faites-la roussir 10 min dans l’huile avec les oignons.
    en: Brown it in the oil with the onions for 10 min.
  - fr: Ajoutez tomates, carottes, piment et bouillon, puis laissez la sauce se resserrer 30 min.
    en: Add the tomatoes, carrots, chilli and broth, then let the gravy tighten for 30 min.
  - fr: Pendant ce temps, faites pleuvoir la farine de maïs sur deux fois son volume d’eau bouillante, battez et couvrez 25 min à feu doux.
    en: Meanwhile, sprinkle the maize flour onto twice its volume of boiling water, beat and cover for 25 min on low heat.
    for_starch: true
