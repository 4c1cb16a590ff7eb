title: {fr: Ndagala en sauce, en: Ndagala in sauce}
aliases: [indagara, ndagala n’ubugali]
summary:
  fr: Fretins séchés du Tanganyika, grillés à sec puis mijotés à la tomate, le dîner courant avec la pâte de manioc.
  en: Dried Tanganyika sprats, dry-toasted and simmered with tomato, the usual dinner with cassava ubugali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
goes_with: [ke-terere]
starch: {side: rw-ubugali, dish: {fr: Ndagala en sauce, en: Ndagala in sauce}, alternatives: [rw-kawunga, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: chunky red orange, toppings: [small_fish]}
ingredients:
  - 160 g dried_small_fish
  - 5 tomato
  - 1 leek
  - 1 bird_chilli optional
  - 3 tbsp palm_oil
  - 250 ml water
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Grillez les petits poissons séchés 3 min dans une poêle sèche, vannez-les pour ôter les écailles et rincez-les.
    en: Toast the small dried fish in a dry pan for 3 min, shake off the loose scales and rinse.
  - fr: Faites-les revenir 4 min dans l’huile de palme avec le poireau émincé.
    en: Fry them for 4 min in the palm oil with the sliced leek.
  - fr: Ajoutez les tomates écrasées, le piment et l’eau, et laissez cuire 15 min. Goûtez, puis salez.
    en: Add the crushed tomatoes, chilli and water, and cook for 15 min. Taste, then add salt.
  - fr: Pendant ce temps, versez la farine de manioc dans une fois et demie son volume d’eau bouillante et tournez 8 min. Creusez chaque bouchée d’ubugali du pouce pour prendre la sauce.
    en: Meanwhile, pour the cassava flour into one and a half times its volume of boiling water and stir for 8 min. Dent each bite of ubugali with your thumb to pick up the sauce.
    for_starch: true
