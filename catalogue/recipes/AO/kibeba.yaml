title: {fr: Kibeba, en: Kibeba}
aliases: [quibeba de choco]
summary:
  fr: Seiche ou calamar mijoté avec du manioc à l’huile de palme, un plat des familles de pêcheurs de Luanda.
  en: Cuttlefish or squid stewed with cassava in palm oil, a dish of Luanda’s fishing families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 1
art: {vessel: pot, plating: pool, sauce: chunky orange, toppings: [octopus cream, cassava, chilli]}
ingredients:
  - 750 g squid | nettoyé, à défaut de seiche | cleaned, in place of cuttlefish
  - 800 g cassava
  - 3 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasé | crushed
  - 2 bird_chilli optional
  - 3 tbsp palm_oil
  - 450 ml water
  - salt
steps:
  - fr: Faites revenir l’oignon, l’ail, les tomates et les piments 6 min dans l’huile de palme.
    en: Fry the onion, garlic, tomatoes and chillies in the palm oil for 6 min.
  - fr: Ajoutez le calamar en larges morceaux et l’eau, et laissez mijoter 30 min.
    en: Add the squid in wide pieces and the water, and simmer for 30 min.
  - fr: Pendant ce temps, épluchez le manioc, retirez son cœur dur, coupez-le en cubes et faites-le bouillir 20 min à part.
    en: Meanwhile, peel the cassava, remove its hard core, cube it and boil separately for 20 min.
  - fr: Égouttez-le, mettez-le dans la sauce, salez et cuisez 15 min, jusqu’à ce qu’elle épaississe.
    en: Drain it, put it in the sauce, season and cook for 15 min, until the sauce thickens.
