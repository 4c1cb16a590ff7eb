title: {fr: Capitaine en feuille de bananier, en: Nile perch in banana leaf}
summary:
  fr: Filets du fleuve cuits en paquets avec gingembre et tomate, un dîner léger des maisons de Bamako.
  en: River fillets cooked in parcels with ginger and tomato, a light dinner in Bamako homes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: leaf, plating: beside, base: couscous cream, toppings: [parcel, tomato, lime]}
ingredients:
  - 2 banana_leaf
  - 700 g capitaine | en filets | filleted
  - 20 g ginger | râpé | grated
  - 3 shallot | émincées | sliced
  - 2 tomato | en rondelles | sliced
  - 1 lime
  - 2 tbsp vegetable_oil
  - 280 g fonio | précuit | precooked
  - salt
steps:
  - fr: Assouplissez les feuilles de bananier au-dessus d’une flamme et découpez un grand carré par personne.
    en: Soften the banana leaves over a flame and cut a large square for each person.
  - fr: Posez-y le capitaine salé, puis le gingembre, les échalotes, les tomates, l’huile et le jus du citron vert. Pliez et ficelez.
    en: Lay on the salted Nile perch, then the ginger, shallots, tomatoes, oil and lime juice. Fold and tie.
  - fr: Cuisez les paquets 20 min sur des braises douces ou au four à 200 °C, jusqu’à ce que la chair soit blanche à cœur.
    en: Cook the parcels over gentle embers or in a 200 °C oven for 20 min, until the flesh is white right through.
  - fr: Pendant ce temps, faites frémir le fonio 3 min dans le double de son volume d’eau et laissez-le gonfler 6 min. Versez dessus le jus des paquets.
    en: Meanwhile, simmer the fonio for 3 min in double its volume of water and let it swell for 6 min. Pour the parcel juices over it.
