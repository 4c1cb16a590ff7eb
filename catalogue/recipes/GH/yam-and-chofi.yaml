title: {fr: Igname frite et chofi, en: Fried yam and chofi}
aliases: [tsofi, turkey tail]
summary:
  fr: Croupions de dinde épicés et igname frite, tendus aux voyageurs qui traversent Nsawam.
  en: Spiced turkey tails and fried yam, held out to travellers passing through Nsawam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: beside, base: fries cream, toppings: [meat rust, onion]}
ingredients:
  - 600 g turkey | croupions, coupés en deux | tails, halved
  - 1 kg yam
  - 1 onion
  - 25 g ginger
  - 3 clove garlic
  - 0.5 tsp aniseed
  - 750 ml vegetable_oil for_frying
  - 3 tbsp shito optional
  - salt
steps:
  - fr: Mixez l’oignon, le gingembre, l’ail et l’anis avec un peu d’eau. Laissez-y mijoter la dinde salée 30 min, jusqu’à ce que son jus soit clair.
    en: Blend the onion, ginger, garlic and aniseed with a little water. Simmer the salted turkey in it for 30 min, until its juices run clear.
  - fr: Pendant ce temps, pelez l’igname, coupez-la en larges lames, salez-les et essuyez-les.
    en: Meanwhile, peel the yam, cut into broad slabs, salt them and wipe dry.
  - fr: Faites frire l’igname 12 min par fournée dans l’huile à 170 °C, puis la dinde bien épongée 7 min par fournée, en vous méfiant des éclaboussures. Égouttez bien.
    en: Fry the yam in the oil at 170 °C for 12 min per batch, then the well-dried turkey for 7 min per batch, watching for spitting. Drain well.
  - fr: Servez ensemble, très chaud, avec le shito.
    en: Serve together, very hot, with the shito.
