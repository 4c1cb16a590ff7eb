title: {fr: Riz et poulet de Noël, en: Christmas rice and chicken}
aliases: [mupunga nehuku]
summary:
  fr: Poulet bouilli puis frit, riz et salade de chou, l’assiette attendue toute l’année et servie aux mariages.
  en: Chicken boiled then fried, with rice and coleslaw, the plate awaited all year and served at weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 75
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 1
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [drumstick, cabbage, carrot]}
ingredients:
  - 1.4 kg chicken | en morceaux | in pieces
  - 4 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 5 tomato | râpées | grated
  - 1 tsp curry_powder
  - 450 g rice
  - 350 g cabbage
  - 2 carrot
  - 4 tbsp mayonnaise
  - salt
steps:
  - fr: Pochez le poulet 25 min dans un peu d’eau salée, jusqu’à ce que son jus soit clair. Séchez-le et faites-le dorer 10 min dans l’huile.
    en: Poach the chicken in a little salted water for 25 min, until the juices run clear. Dry it and brown in the oil for 10 min.
  - fr: Retirez-le et faites dans la poêle une sauce avec l’oignon, les tomates, le curry et le liquide de pochage, 20 min.
    en: Take it out and make a gravy in the pan with the onion, tomatoes, curry powder and poaching liquid, 20 min.
  - fr: Pendant ce temps, cuisez le riz 18 min dans deux fois son volume d’eau, pour des grains bien détachés.
    en: Meanwhile, cook the rice for 18 min in twice its volume of water, for separate grains.
  - fr: Râpez le chou et les carottes, liez de mayonnaise et chargez les assiettes d’un peu de tout.
    en: Shred the cabbage and carrots, bind with the mayonnaise and load the plates with some of everything.
