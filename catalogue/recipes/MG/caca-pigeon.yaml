title: {fr: Caca pigeon, en: Caca pigeon}
aliases: [kaka pizon]
summary:
  fr: Brindilles de pâte salée et frite, au nom farceur, de tous les apéritifs malgaches.
  en: Twigs of salty fried dough with a joking name, served with drinks all over Madagascar.
type: snack
servings: 6
minutes: 55
frequency: sometimes
keeps: 7
art: {vessel: bowl, plating: pool, base: fries gold}
ingredients:
  - 250 g wheat_flour
  - 0.5 tsp turmeric
  - 0.5 tsp garlic_powder
  - 0.75 tsp salt
  - 25 g butter | fondu | melted
  - 110 ml water
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Faites une pâte dure avec la farine, le curcuma, l’ail en poudre, le sel, le beurre et l’eau. Couvrez-la 20 min.
    en: Make a hard dough from the flour, turmeric, garlic powder, salt, butter and water. Cover it for 20 min.
  - fr: Étalez-la très mince et découpez-la en brins de la taille d’une allumette.
    en: Roll it very thin and cut it into matchstick lengths.
  - fr: Éparpillez-les dans l’huile à 175 °C et faites-les frire 3 min par fournée, jusqu’à ce qu’ils soient secs et dorés. Servez froid.
    en: Scatter them into the oil at 175 °C and fry for 3 min per batch, until dry and golden. Serve cold.
