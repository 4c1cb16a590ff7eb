title: {fr: Berkoukech aux légumes, en: Berkoukech with vegetables}
aliases: [berkoukes d’Oujda, aïch, بركوكش]
summary:
  fr: Gros grains de semoule dans un bouillon de légumes au fenugrec, la version sans viande d’un plat d’hiver de l’Oriental.
  en: Large semolina pearls in a vegetable broth with fenugreek, the meatless version of a winter dish from eastern Morocco.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 2
art: {vessel: bowl, plating: pool, sauce: beans orange, toppings: [carrot, beans green], finish: herbs}
ingredients:
  - 300 g berkoukes
  - 1 onion | haché | chopped
  - 2 carrot | en dés | diced
  - 2 turnip | en dés | diced
  - 150 g fresh_broad_beans
  - 3 tomato | râpées | grated
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 tsp fenugreek
  - 2 tsp ras_el_hanout
  - 2 tbsp olive_oil
  - 2 tsp smen
  - 1.7 l water
  - salt
steps:
  - fr: Faites revenir l’oignon, les carottes et les navets 6 min dans l’huile avec le ras el-hanout et le fenugrec.
    en: Fry the onion, carrots and turnips in the oil for 6 min with the ras el hanout and fenugreek.
  - fr: Ajoutez tomates, fèves, eau et sel, et laissez bouillir 18 min.
    en: Add the tomatoes, broad beans, water and salt, and boil for 18 min.
  - fr: "Versez le berkoukes en pluie et cuisez 18 min en remuant souvent : les grains doivent être gonflés et baigner encore un peu."
    en: Sprinkle in the berkoukes and cook for 18 min, stirring often; the pearls should be swollen and still a little soupy.
  - fr: Incorporez le smen et la coriandre hors du feu et servez à la cuillère.
    en: Stir in the smen and coriander off the heat and serve with spoons.
