title: {fr: Mekhtouma, en: Mekhtouma}
aliases: [makhtouma, kesra mahchia, mtabga, مختومة]
summary:
  fr: Galette épaisse du Sud, scellée sur une farce piquante d’oignon, de carotte et de graisse de mouton.
  en: A thick southern flatbread sealed round a hot filling of onion, carrot and lamb fat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
keeps: 1
goes_with: [dz-the-du-sahara]
art: {vessel: basket, plating: pool, base: pie gold, toppings: [chilli green]}
ingredients:
  - 350 g fine_semolina
  - 200 ml water
  - 2 tbsp vegetable_oil
  - 40 g lamb_fat | hachée | chopped
  - 3 onion | hachés | chopped
  - 1 carrot | râpée | grated
  - 2 green_chilli optional | hachés | chopped
  - 2 tbsp tomato_paste
  - 1 tsp ras_el_hanout
  - 1 tsp salt | pour la pâte | for the dough
  - 0.5 tsp salt | pour la farce | for the filling
steps:
  - fr: Pétrissez 10 min la semoule, l’huile, l’eau et du sel, puis couvrez.
    en: Knead the semolina, oil, water and salt for 10 min, then cover.
  - fr: Faites fondre la graisse de mouton et cuisez-y 15 min oignons, carotte, piments, concentré de tomate, ras el-hanout et sel.
    en: Melt the lamb fat and cook the onions, carrot, chillies, tomato purée, ras el hanout and salt in it for 15 min.
  - fr: Abaissez la pâte en disques de 3 mm. Assemblez-les par paires autour de la farce tiède et ourlez les bords.
    en: Roll the dough into 3 mm discs. Pair them round the lukewarm filling and crimp the edges.
  - fr: Cuisez 6 min par face sur une plaque à feu moyen, jusqu’à ce que le gras perle à travers la croûte.
    en: Cook on a griddle over medium heat for 6 min a side, until fat beads through the crust.
