title: {fr: Champignons à l’huile de palme, en: Mushrooms in palm oil}
summary:
  fr: La sauce des pluies dans les forêts claires du sud, faite ici de champignons de culture, avec la pâte de manioc.
  en: The rainy-season sauce of the southern woodlands, made here with cultivated mushrooms, with cassava paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 2
starch: {side: rw-ubugali, dish: {fr: Champignons à l’huile de palme, en: Mushrooms in palm oil}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: onion gold orange, toppings: [mushroom]}
ingredients:
  - 700 g mushroom | de culture | cultivated
  - 250 ml water
  - 2 leek | émincés | sliced
  - 1 tomato | hachée | chopped
  - 3 tbsp palm_oil
  - 1 bird_chilli optional
  - 850 ml water for_starch | pour l’ubugali | for the ubugali
  - 340 g cassava_flour for_starch
  - salt
steps:
  - fr: Nettoyez les champignons, partagez les plus gros et faites-les bouillir 10 min dans l’eau salée.
    en: Clean the mushrooms, divide the biggest and boil them in the salted water for 10 min.
  - fr: Ajoutez les poireaux, la tomate, l’huile de palme et le piment entier.
    en: Add the leeks, tomato, palm oil and whole chilli.
  - fr: Laissez mijoter 18 min à découvert, jusqu’à ce que le jus soit doré et réduit de moitié. Ôtez le piment.
    en: Simmer uncovered for 18 min, until the juices are golden and down by half. Remove the chilli.
  - fr: Pendant ce temps, incorporez d’un coup la farine de manioc à l’eau bouillante et pétrissez-la au bâton 8 min sur feu doux.
    en: Meanwhile, add the cassava flour to the boiling water in one go and pummel it with a stick for 8 min over low heat.
    for_starch: true
