title: {fr: Roz bel khalta, en: Roz bel khalta}
aliases: [رز بالخلطة]
summary:
  fr: Riz ambré au caramel, garni de foies, de raisins et d’amandes, au centre des tables de fête.
  en: Rice tinted with caramel and topped with livers, raisins and almonds, at the centre of feast tables.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
festive: true
frequency: sometimes
occasions: [ceremony, iftar]
keeps: 1
goes_with: [eg-salata-baladi]
art: {vessel: plate, plating: crown, base: rice caramel, toppings: [meat dark_brown, almond, raisin]}
ingredients:
  - 320 g short_grain_rice
  - 1.5 tbsp sugar
  - 400 g chicken_liver | en morceaux | in pieces
  - 1 onion | haché | chopped
  - 50 g almonds optional
  - 50 g raisins
  - 1 tsp cinnamon
  - 3 tbsp ghee
  - 520 ml water | chaude | hot
  - salt
steps:
  - fr: Faites brunir le sucre 3 min dans un tiers du ghee. Versez l’eau en vous écartant, puis le riz, la cannelle et du sel.
    en: Brown the sugar in a third of the ghee for 3 min. Stand back and pour in the water, then the rice, cinnamon and salt.
  - fr: Couvrez et laissez 22 min sur le plus petit feu.
    en: Cover and leave on the smallest flame for 22 min.
  - fr: Pendant ce temps, dorez les amandes et les raisins secs dans le reste du ghee et retirez-les. Faites-y sauter l’oignon et les foies 9 min, jusqu’à ce qu’ils ne soient plus rosés.
    en: Meanwhile, toast the almonds and raisins in the remaining ghee and lift them out. Fry the onion and livers in it for 9 min, until no longer pink.
  - fr: Démoulez le riz en dôme et coiffez-le de ces garnitures.
    en: Turn out the rice as a dome and cap it with these toppings.
