title: {fr: Crevettes sautées à l’ail, en: Garlic prawns}
summary:
  fr: Grosses crevettes saisies à l’ail et au persil, comme dans les restaurants de Casamance et du Saloum.
  en: Large prawns seared with garlic and parsley, as in the restaurants of Casamance and the Saloum.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: rare
keeps: 1
art: {vessel: skillet, plating: beside, base: rice, toppings: [prawn, lime], finish: herbs}
ingredients:
  - 700 g prawns | grosses | large
  - 400 g rice
  - 2 tbsp vegetable_oil
  - 20 g butter
  - 6 clove garlic | haché | chopped
  - 1 bird_chilli optional | haché | chopped
  - 0.5 bunch parsley | ciselé | chopped
  - 1 lime
  - salt
steps:
  - fr: Portez le riz à ébullition dans deux fois son volume d’eau salée, couvrez et laissez-le cuire 15 min à feu doux.
    en: Bring the rice to the boil in twice its volume of salted water, cover and cook on low heat for 15 min.
  - fr: Pendant ce temps, décortiquez les crevettes en laissant la queue, ôtez le boyau et épongez-les.
    en: Meanwhile, peel the prawns, leaving the tails on, devein them and pat dry.
  - fr: Saisissez-les 3 min dans l’huile très chaude, en une seule couche.
    en: Sear them in the very hot oil for 3 min, in a single layer.
  - fr: Baissez le feu, ajoutez le beurre, l’ail et le piment et remuez 2 min. Salez, finissez au persil et au jus de citron vert, et versez tout le jus sur le riz.
    en: Lower the heat, add the butter, garlic and chilli and stir for 2 min. Season, finish with the parsley and lime juice, and pour all the pan juices over the rice.
