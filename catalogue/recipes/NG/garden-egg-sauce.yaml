title: {fr: Sauce d’aubergines et igname, en: Garden egg sauce with yam}
aliases: [garden egg stew, obe igba]
summary:
  fr: Petites aubergines blanches écrasées à l’huile rouge, sur l’igname nouvelle du matin ou du soir.
  en: Little white aubergines crushed into palm oil, over new yam in the morning or evening.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
art: {vessel: clay, plating: beside, base: tubers white, sauce: chunky orange, toppings: [aubergine cream, onion]}
ingredients:
  - 1 kg yam
  - 8 african_aubergine
  - 2 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 1 scotch_bonnet | haché | chopped
  - 1 tbsp soumbala
  - 4 tbsp palm_oil
  - salt
steps:
  - fr: Pelez et tranchez l’igname, couvrez-la d’eau bouillante salée et laissez-la cuire 20 min.
    en: Peel and slice the yam, cover it with boiling salted water and cook for 20 min.
  - fr: Pendant ce temps, faites bouillir les aubergines africaines fendues 10 min. Ôtez leur peau sous l’eau froide et écrasez la chair à la fourchette.
    en: Meanwhile, boil the split African aubergines for 10 min. Slip off their skins under cold water and crush the flesh with a fork.
  - fr: Pendant ce temps, faites frire l’oignon, le piment, les tomates et le soumbala 6 min dans l’huile de palme.
    en: Meanwhile, fry the onion, Scotch bonnet, tomatoes and locust beans in the palm oil for 6 min.
  - fr: Ajoutez les aubergines, salez et laissez-les s’imprégner 4 min. Servez sur l’igname fumante.
    en: Add the aubergines, season and let them soak it up for 4 min. Serve on the steaming yam.
