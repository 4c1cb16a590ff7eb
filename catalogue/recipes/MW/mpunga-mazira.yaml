title: {fr: Riz et œufs frits à la tomate, en: Rice with fried egg and tomato}
aliases: [mpunga ndi mazira, mazira okazinga]
summary:
  fr: Une omelette bien dorée, déchirée dans la tomate et servie sur du riz, le souper le plus rapide.
  en: A well-browned omelette torn into tomato and served on rice, the quickest supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
same_as: ke-ugali-mayai
starch: {side: tz-wali-mweupe, dish: {fr: Œufs frits à la tomate, en: Fried egg and tomato}, alternatives: [mw-nsima]}
art: {vessel: enamel, plating: beside, base: rice, sauce: minced gold, toppings: [tomato]}
ingredients:
  - 340 g rice for_starch
  - 6 egg
  - 0.5 tsp salt
  - 3 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 3 tomato | en dés | diced
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Battez les œufs avec le sel et versez-les dans l’huile très chaude. Laissez-les brunir 2 min par face, puis déchirez-les à la cuillère.
    en: Beat the eggs with the salt and pour them into the very hot oil. Let them brown for 2 min a side, then tear them up with a spoon.
  - fr: Pendant ce temps, couvrez le riz de deux fois son volume d’eau bouillante salée et laissez-le 16 min à feu doux, bien fermé.
    en: Meanwhile, cover the rice with twice its volume of boiling salted water and leave it on low heat for 16 min, tightly shut.
    for_starch: true
  - fr: Ajoutez aux œufs l’oignon et les tomates, et cuisez 8 min, jusqu’à ce que le jus les ait imbibés.
    en: Add the onion and tomatoes to the eggs, and cook for 8 min, until the juice has soaked into them.
