title: {fr: Spaghettis aux fruits de mer, en: Tunisian seafood spaghetti}
aliases: [makrouna ghlel bhar]
summary:
  fr: Pâtes rouges à la seiche, aux crevettes et aux moules, le déjeuner des vacances à Mahdia ou à Kélibia.
  en: Red pasta with cuttlefish, prawns and mussels, the holiday lunch in Mahdia or Kelibia.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
art: {vessel: plate, plating: crown, base: noodles rust, toppings: [prawn, mussel, ring cream]}
ingredients:
  - 360 g spaghetti
  - 350 g squid | ou seiche, en lanières | or cuttlefish, in strips
  - 300 g prawns
  - 400 g mussels | grattées | scrubbed
  - 5 clove garlic | haché | chopped
  - 4 tbsp tomato_paste
  - 2 tsp harissa
  - 2 tsp cumin
  - 2 bay_leaf
  - 4 tbsp olive_oil
  - 500 ml water
  - salt
steps:
  - fr: Faites sauter les calamars 5 min dans l’huile avec l’ail, puis ajoutez concentré de tomate, harissa, laurier et eau. Laissez mijoter 28 min.
    en: Sauté the squid in the oil with the garlic for 5 min, then add the tomato paste, harissa, bay leaves and water. Simmer for 28 min.
  - fr: Ajoutez le cumin, les crevettes et les moules et couvrez 6 min. Jetez les moules restées closes.
    en: Add the cumin, prawns and mussels and cover for 6 min. Discard any mussels that stay closed.
  - fr: Pendant ce temps, faites bouillir les spaghettis 9 min avec du sel.
    en: Meanwhile, boil the spaghetti with salt for 9 min.
  - fr: Enrobez-les de sauce et coiffez-les des fruits de mer.
    en: Coat them in the sauce and top with the seafood.
