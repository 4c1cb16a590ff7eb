title: {fr: Sauce d’aubergines et igname, en: Garden egg sauce with yam}
aliases: [garden egg stew, obe igba]
summary:
  fr: Petites aubergines blanches écrasées à l’huile rouge avec du poisson fumé, sur l’igname du matin ou du soir.
  en: Little white aubergines crushed into palm oil with smoked fish, over yam in the morning or evening.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
starch: {side: ng-boiled-yam, dish: {fr: Sauce d’aubergines, en: Garden egg sauce}, alternatives: [cm-plantains-bouillis, ng-white-rice]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: chunky orange, toppings: [aubergine cream, smoked_fish]}
ingredients:
  - 1 kg yam for_starch
  - 8 african_aubergine
  - 150 g smoked_fish | sans arêtes, effeuillé | boned and flaked
  - 2 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional | haché | chopped
  - 1 tbsp soumbala
  - 4 tbsp palm_oil
  - salt
steps:
  - fr: Faites bouillir les aubergines africaines fendues 10 min. Ôtez leur peau sous l’eau froide et écrasez la chair à la fourchette.
    en: Boil the split African aubergines for 10 min. Slip off their skins under cold water and crush the flesh with a fork.
  - fr: Pendant ce temps, pelez et tranchez l’igname, couvrez-la d’eau bouillante salée et laissez-la cuire 20 min. Égouttez-la pour la servir sous la sauce.
    en: Meanwhile, peel and slice the yam, cover it with boiling salted water and cook for 20 min. Drain it, to serve under the sauce.
    for_starch: true
  - fr: Faites frire l’oignon, le piment, les tomates et le soumbala 6 min dans l’huile de palme.
    en: Fry the onion, Scotch bonnet, tomatoes and locust beans in the palm oil for 6 min.
  - fr: Ajoutez les aubergines et le poisson fumé, salez et laissez mijoter 6 min.
    en: Add the aubergines and smoked fish, season and simmer for 6 min.
