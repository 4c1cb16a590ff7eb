title: {fr: Fatta, en: Fattah}
aliases: [fatta bel lahma, fetta, فتة, فتة باللحمة]
summary:
  fr: Pain grillé, riz et mouton bouilli sous une sauce à l’ail et au vinaigre, le plat de l’Aïd el-Kébir.
  en: Toasted bread, rice and boiled lamb under garlic and vinegar sauce, the dish of Eid al-Adha.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: sometimes
occasions: [eid_adha, christmas, easter, ceremony]
keeps: 1
goes_with: [eg-salata-baladi]
art: {vessel: clay, plating: crown, base: rice, toppings: [meat, tomato, chips tan]}
ingredients:
  - 1.2 kg lamb | en gros morceaux | in large pieces
  - 1 onion
  - 5 cardamom | gousses | pods
  - 2 mastic
  - 400 g short_grain_rice
  - 3 pita | en carrés | in squares
  - 8 clove garlic | pilées | crushed
  - 4 tbsp vinegar
  - 4 tomato | mixées | blended
  - 4 tbsp ghee
  - salt
steps:
  - fr: Couvrez l’agneau d’eau, écumez à l’ébullition, ajoutez l’oignon, la cardamome, le mastic et du sel, puis laissez frémir 1 h 30.
    en: Cover the lamb with water, skim at the boil, add the onion, cardamom, mastic and salt, then simmer for 1 h 30.
  - fr: Pendant ce temps, nacrez le riz dans un quart du ghee, couvrez-le de 1 cm d’eau salée et étuvez-le 18 min. Dorez le pain pita 10 min à 190 °C avec un autre quart.
    en: Meanwhile, stir the rice in a quarter of the ghee, cover with salted water by 1 cm and steam for 18 min. Toast the pitta at 190 °C for 10 min with another quarter.
  - fr: Colorez la viande égouttée 4 min dans le reste du ghee et retirez-la. Faites-y blondir l’ail, puis versez le vinaigre.
    en: Brown the drained meat in the remaining ghee for 4 min and lift it out. Fry the garlic in the same pan until pale gold, then add the vinegar.
  - fr: Versez la moitié de cet ail sur le pain avec assez de bouillon pour l’amollir. Cuisez l’autre 10 min avec les tomates.
    en: Pour half this garlic over the bread with enough broth to soften it. Cook the other half with the tomatoes for 10 min.
  - fr: Recouvrez le pain de riz, arrosez de sauce tomate et posez la viande au sommet.
    en: Cover the bread with the rice, spoon on the tomato sauce and put the meat at the top.
