title: {fr: Riz à la tomate et œuf au plat, en: Tomato rice with fried egg}
aliases: [arroz de tomate, arroz refogado com ovo]
summary:
  fr: Riz cuit dans un fond d’oignon et de tomate, coiffé d’un œuf, pour les soirs sans caril.
  en: Rice cooked in a base of onion and tomato and topped with an egg, for evenings with no caril.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
goes_with: [mz-salada]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [poached_egg, tomato]}
ingredients:
  - 4 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 4 tomato | pelées, hachées | peeled and chopped
  - 1 carrot | râpée | grated
  - 340 g rice
  - 620 ml water
  - 1 tsp salt
  - 4 egg
steps:
  - fr: Dans la moitié de l’huile, faites compoter l’oignon, l’ail, les tomates et la carotte 8 min.
    en: In half the oil, stew the onion, garlic, tomatoes and carrot for 8 min.
  - fr: Ajoutez le riz lavé, l’eau et le sel. Dès que cela bout, couvrez et cuisez 18 min à feu doux.
    en: Add the washed rice, water and salt. As soon as it boils, cover and cook on low heat for 18 min.
  - fr: Faites frire les œufs 3 min dans le reste d’huile, jusqu’à ce que les bords soient croustillants, et posez-les sur les assiettes de riz.
    en: Fry the eggs in the remaining oil for 3 min, until lacy at the edges, and set them on the plates of rice.
