title: {fr: Nadji, en: Nadji}
aliases: [naji, sauce claire malienne]
summary:
  fr: Sauce claire de bœuf et de légumes, servie à midi sur le riz.
  en: A thin beef and vegetable sauce, served over rice at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Nadji, en: Nadji}, alternatives: [gn-fonio-nature, ml-gnegnekini-nature, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear rust, toppings: [meat, pumpkin, okra]}
ingredients:
  - 500 g beef_on_bone
  - 1 tbsp vegetable_oil
  - 4 tomato | écrasées | crushed
  - 5 shallot | pilées | pounded
  - 1.2 l water | pour la sauce | for the sauce
  - 1 tbsp soumbala
  - 250 g pumpkin | en morceaux | in pieces
  - 6 okra
  - 1 sprig celery
  - 400 g rice for_starch
  - salt
steps:
  - fr: Faites à peine colorer le bœuf 5 min dans l’huile, puis laissez-y fondre les tomates et les échalotes 5 min.
    en: Lightly brown the beef in the oil for 5 min, then soften the tomatoes and shallots with it for 5 min.
  - fr: Versez l’eau, salez et laissez frémir 50 min avec le soumbala.
    en: Pour in the water, season and simmer with the locust beans for 50 min.
  - fr: "Ajoutez le potiron, les gombos entiers et le céleri, et laissez cuire 22 min. Ne faites pas réduire : la sauce reste un bouillon."
    en: Add the pumpkin, whole okra and celery, and cook for 22 min. Do not reduce it; the sauce stays a broth.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans le double de son volume d’eau salée, puis arrosez-le copieusement de sauce et servez avec la viande et les légumes.
    en: Meanwhile, cook the rice under a lid on low heat for 18 min in double its volume of salted water, then ladle plenty of sauce over it and serve with the meat and vegetables.
    for_starch: true
