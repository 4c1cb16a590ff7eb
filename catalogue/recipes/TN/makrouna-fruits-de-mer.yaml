title: {fr: Spaghettis aux fruits de mer, en: Tunisian seafood spaghetti}
aliases: [makrouna ghlel bhar, مقرونة بغلال البحر]
summary:
  fr: Pâtes rouges aux calamars, aux crevettes et aux moules, le déjeuner des vacances à Mahdia ou à Kélibia.
  en: Red pasta with squid, prawns and mussels, the holiday lunch in Mahdia or Kelibia.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 1
goes_with: [tn-slata-mechouia]
art: {vessel: plate, plating: crown, base: noodles rust, toppings: [prawn, mussel, ring cream]}
ingredients:
  - 360 g spaghetti
  - 350 g squid | ou seiche, en lanières | or cuttlefish, in strips
  - 300 g prawns
  - 400 g mussels | grattées | scrubbed
  - 5 clove garlic | haché | chopped
  - 4 tbsp tomato_paste
  - 2 tsp harissa optional
  - 2 tsp cumin
  - 2 bay_leaf
  - 4 tbsp olive_oil
  - 500 ml water
  - salt
steps:
  - fr: Faites sauter les calamars 5 min dans l’huile avec l’ail, puis ajoutez concentré de tomate, harissa, laurier et eau. Laissez mijoter 28 min.
    en: Sauté the squid in the oil with the garlic for 5 min, then add the tomato purée, harissa, bay leaves and water. Simmer for 28 min.
  - fr: Écartez les moules cassées ou qui ne se referment pas. Ajoutez les autres à la sauce avec le cumin et les crevettes et laissez cuire à couvert 6 min. Jetez celles restées closes.
    en: Discard any mussels that are broken or will not close. Add the rest to the sauce with the cumin and prawns and cook, covered, for 6 min. Throw away any that stay shut.
  - fr: Pendant ce temps, faites bouillir les spaghettis 9 min avec du sel.
    en: Meanwhile, boil the spaghetti with salt for 9 min.
  - fr: Enrobez-les de sauce et coiffez-les des fruits de mer.
    en: Coat them in the sauce and top with the seafood.
