title: {fr: Tigadèguèna, en: Tigadegena}
aliases: [tiga dèguè na, tiguadege na, sauce arachide malienne]
summary:
  fr: La sauce d’arachide du Mandé, fluide et parfumée au soumbala, versée sur le riz de midi dans tout le Mali.
  en: The peanut sauce of the Mande, pourable and scented with soumbala, ladled over midday rice all across Mali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: everyday
keeps: 3
freezes: true
goes_with: [ml-lemouroudji, sn-ataya]
starch: {side: ci-riz-blanc, dish: {fr: Tigadèguèna, en: Tigadegena}, alternatives: [gn-fonio-nature, sn-thiere-nature, ml-gnegnekini-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: smooth rust orange, toppings: [meat, cabbage, okra, aubergine light_green]}
ingredients:
  - 650 g beef_on_bone
  - 4 shallot | pilées | pounded
  - 3 tomato | écrasées | crushed
  - 1 tbsp tomato_paste
  - 130 g peanut_paste
  - 1.3 l water | pour la sauce | for the sauce
  - 1 tbsp soumbala
  - 250 g cabbage | en quartiers | in wedges
  - 2 african_aubergine
  - 4 okra
  - 1 scotch_bonnet optional
  - 400 g rice for_starch
  - salt
steps:
  - fr: Faites suer le bœuf salé 10 min à feu moyen, sans matière grasse, avec la moitié des échalotes, les tomates et le concentré.
    en: Sweat the salted beef over medium heat for 10 min, with no fat, along with half the shallots, the tomatoes and the tomato purée.
  - fr: Ajoutez l’eau et la pâte d’arachide. Laissez bouillir doucement 50 min, couvercle entrouvert, car la sauce déborde facilement.
    en: Add the water and peanut paste. Boil gently for 50 min with the lid ajar, as the sauce boils over easily.
  - fr: Ajoutez le soumbala pilé, le chou, puis les aubergines, les gombos et le piment entiers. Cuisez 25 min.
    en: Add the pounded locust beans, the cabbage, and the whole aubergines, okra and Scotch bonnet. Cook for 25 min.
  - fr: Jetez-y les dernières échalotes et laissez 15 min à tout petit feu, jusqu’à ce qu’un voile rouge couvre la surface.
    en: Stir in the last shallots and leave on the lowest heat for 15 min, until a red film covers the surface.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans deux fois son volume d’eau salée. Versez la sauce au milieu du plat.
    en: Meanwhile, cook the rice, covered, on low heat for 18 min in twice its volume of salted water. Pour the sauce into the middle of the dish.
    for_starch: true
