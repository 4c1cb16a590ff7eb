title: {fr: Feuilles de manioc à la graine, en: Cassava leaves in palm nut sauce}
aliases: [sauce feuilles de manioc]
summary:
  fr: Feuilles pilées longuement cuites dans le jus de noix de palme, comme on les mange autour de Man.
  en: Pounded leaves cooked long in palm nut juice, as they are eaten around Man.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Feuilles de manioc à la graine, en: Cassava leaves in palm nut sauce}, alternatives: [ci-foutou-banane-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy dark_green red, toppings: [smoked_fish, aubergine cream]}
ingredients:
  - 400 g cassava_leaves | pilées | pounded
  - 300 g palm_nut_pulp
  - 200 g smoked_catfish | sans arêtes | boned
  - 3 african_aubergine | en dés | diced
  - 1 onion
  - 4 bird_chilli optional
  - 1.2 l water
  - 320 g rice for_starch
  - salt
steps:
  - fr: "Faites bouillir les feuilles de manioc 35 min dans l’eau, marmite découverte : cette étape les rend comestibles."
    en: "Boil the cassava leaves in the water for 35 min with the pot uncovered: this step makes them safe to eat."
  - fr: Ajoutez la pulpe de noix de palme, les aubergines, le silure fumé, puis l’oignon pilé avec les piments.
    en: Add the palm nut pulp, aubergines and smoked catfish, then the onion pounded with the chillies.
  - fr: Salez et laissez mijoter 45 min en remuant de temps en temps, jusqu’à ce que les aubergines aient disparu dans la sauce. Ajoutez de l’eau si elle attache.
    en: Season and simmer for 45 min, stirring now and then, until the aubergines have vanished into the sauce. Add water if it sticks.
  - fr: Pendant ce temps, cuisez le riz 20 min à couvert et à feu doux dans le double de son volume d’eau salée et servez-le dans un plat commun, les feuilles au centre.
    en: Meanwhile, cook the rice, covered, on low for 20 min in double its volume of salted water and serve in a shared dish with the leaves in the middle.
    for_starch: true
