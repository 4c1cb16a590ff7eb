title: {fr: Isombe aux ndagala, en: Isombe with ndagala}
aliases: [sombe, isombe]
summary:
  fr: Feuilles de manioc pilées avec le poireau, cuites à l’huile de palme et aux petits poissons, sur du riz.
  en: Cassava leaves pounded with leek and cooked with palm oil and tiny fish, over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Isombe aux ndagala, en: Isombe with ndagala}, alternatives: [rw-ubugali, cm-baton-de-manioc]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green orange, toppings: [small_fish]}
ingredients:
  - 500 g cassava_leaves
  - 2 leek
  - 3 clove garlic
  - 1 green_pepper
  - 1.3 l water
  - 60 g dried_small_fish | ndagala | ndagala
  - 4 tbsp palm_oil
  - 50 g peanut_flour
  - 320 g rice for_starch
  - salt
steps:
  - fr: Pilez ou mixez ensemble les feuilles de manioc, les poireaux, l’ail et le poivron, en un hachis très fin.
    en: Pound or blend the cassava leaves, leeks, garlic and green pepper together, very finely.
  - fr: Faites bouillir ces feuilles 55 min dans l’eau, sans jamais couvrir.
    en: Boil these leaves in the water for 55 min, never covering the pot.
  - fr: Ajoutez les petits poissons séchés, étêtés et lavés, l’huile de palme et du sel. Laissez mijoter 20 min.
    en: Add the small dried fish, headed and washed, with the palm oil and salt. Simmer for 20 min.
  - fr: Pendant ce temps, mettez le riz dans deux fois son volume d’eau bouillante salée et gardez-le 18 min couvert, sur une petite flamme.
    en: Meanwhile, put the rice into twice its volume of boiling salted water and keep it covered over a small flame for 18 min.
    for_starch: true
  - fr: Liez l’isombe avec la poudre d’arachide et remuez 15 min à feu doux, jusqu’à ce qu’il ne rende plus d’eau.
    en: Bind the isombe with the ground peanuts and stir on low heat for 15 min, until no water seeps from it.
