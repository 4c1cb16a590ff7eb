title: {fr: Ruz bil khalta, en: Ruz bil khalta}
aliases: [riz khalta, رز بالخلطة]
summary:
  fr: Riz jaune couvert d’un mélange de viande, de foie, d’amandes et de raisins, servi aux mariages.
  en: Yellow rice covered with a mix of meat, liver, almonds and raisins, served at weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 70
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 1
goes_with: [ly-mbattan]
art: {vessel: plate, plating: crown, base: rice yellow, toppings: [meat, almond, raisin]}
ingredients:
  - 500 g basmati_rice
  - 450 g boneless_lamb | en petits dés | finely diced
  - 200 g lamb_liver | en petits dés | finely diced
  - 100 g almonds | mondées | blanched
  - 80 g raisins
  - 1 onion | haché | chopped
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 1 tsp turmeric
  - 1 cinnamon_stick
  - 3 tbsp ghee
  - 1.3 l water
  - salt
steps:
  - fr: Faites frémir l’agneau 35 min à couvert dans l’eau avec l’oignon, la cannelle et du sel. Égouttez-le en gardant le bouillon.
    en: Simmer the lamb, covered, in the water for 35 min with the onion, cinnamon and salt. Drain, keeping the broth.
  - fr: Nacrez le riz rincé dans un tiers du ghee avec le curcuma, couvrez-le d’un doigt de bouillon et cuisez 16 min à l’étouffée.
    en: Turn the rinsed rice in a third of the ghee with the turmeric, cover with broth by a finger’s width and cook, tightly lidded, for 16 min.
  - fr: Pendant ce temps, dorez les amandes 3 min dans le reste du ghee. Ajoutez le foie, la viande et le baharat pour 7 min, puis les raisins secs.
    en: Meanwhile, brown the almonds in the remaining ghee for 3 min. Add the liver, meat and baharat for 7 min, then the raisins.
  - fr: Dressez le riz en monticule et recouvrez-le entièrement de ce mélange.
    en: Pile up the rice and cover it completely with this mixture.
