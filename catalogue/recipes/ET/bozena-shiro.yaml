title: {fr: Bozena shiro, en: Bozena shiro}
summary:
  fr: Le shiro des jours gras, enrichi de bœuf et de beurre épicé, apporté bouillonnant dans son pot de terre.
  en: The shiro of non-fasting days, enriched with beef and spiced butter and brought bubbling in its clay pot.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 3
freezes: true
goes_with: [et-senig-karia]
starch: {side: et-injera-achetee, dish: {fr: Bozena shiro, en: Bozena shiro}, alternatives: [et-injera, et-dabo]}
art: {vessel: clay, plating: pool, sauce: smooth rust gold, toppings: [meat, chilli green]}
ingredients:
  - 300 g beef | en tout petits dés | in tiny dice
  - 2 tbsp niter_kibbeh
  - 2 red_onion | hachés | chopped
  - 1 tomato | râpée | grated
  - 2 tsp berbere
  - 900 ml water
  - 100 g shiro_powder
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites rissoler le bœuf et les oignons 8 min dans la moitié du niter kibbeh.
    en: Brown the beef and onions in half the niter kibbeh for 8 min.
  - fr: Ajoutez la tomate et le berbéré, puis l’eau. Couvrez et laissez la viande s’attendrir 25 min à feu doux.
    en: Add the tomato and berbere, then the water. Cover and let the meat soften over low heat for 25 min.
  - fr: Incorporez la poudre de shiro cuillerée par cuillerée et cuisez 15 min, jusqu’à ce que de grosses bulles crèvent en surface.
    en: Stir in the shiro powder a spoonful at a time and cook for 15 min, until fat bubbles burst on the surface.
  - fr: Salez et finissez avec le reste du niter kibbeh.
    en: Season and finish with the remaining niter kibbeh.
  - fr: Versez sur les injeras à table.
    en: Pour over the injera at the table.
    for_starch: true
