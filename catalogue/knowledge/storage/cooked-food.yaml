keep_rice:
  questions:
    - Conserver le riz cuit
    - How long does cooked rice keep in the fridge?
    - Manger le riz de la veille
    - Rice left out overnight
    - Is cold rice safe?
    - Manger du riz froid
    - How long does jollof keep?
    - How long does rice keep?
    - Rice that wasn’t in the fridge
    - Is my rice still good?
    - How do I store jollof?
    - Rice in the rice cooker all day, ok to eat?
    - Le thieb se garde combien de temps ?
    - Store rice
  fr: "Refroidissez-le en 1 h, mettez-le au frigo et mangez-le dans les 24 h, réchauffé une seule fois. S’il a passé la nuit dehors, jetez-le : ses bactéries font une toxine que la chaleur ne détruit pas."
  en: "Cool it within 1 h, refrigerate it and eat it within 24 hours, reheated only once. If it sat out overnight, throw it away: its bacteria make a toxin that heat does not destroy."

keep_sauce:
  questions:
    - Combien de temps se garde une sauce ?
    - How long do leftovers keep?
    - Keep soup in the fridge
    - Conserver les restes
    - Store stew
    - How do I store egusi soup?
    - Store ogbono soup
    - Conserver la sauce arachide
    - Keep okra soup
    - Keep tomato stew
    - Keep chicken stew
    - Keep beef stew
  fr: Mettez au frigo dans les 2 h, en boîte fermée, et mangez dans les 3 jours, ou les 24 h pour un plat de riz. Au congélateur, comptez 3 mois. Ne réchauffez que la part à servir.
  en: Refrigerate within 2 h in a closed container and eat within 3 days, or 24 h for a rice dish. In the freezer, allow 3 months. Reheat only what you will serve.

keep_no_fridge:
  questions:
    - Conserver la sauce sans frigo
    - Preserve without a fridge
    - Conserver la viande sans frigo
    - Keep fish without a fridge
    - How long does cooked meat last without a fridge?
    - No light at home, how do I preserve it?
    - Keep rice without a fridge
    - Pas de frigo ni de congélateur pour conserver
  fr: "Sans froid, cuisinez juste pour le repas et achetez le frais le jour même : un plat ne tient que 2 h, ou 1 h par forte chaleur. Le refaire bouillir ne détruit pas toutes les toxines. Une glacière avec de la glace dépanne."
  en: "Without a fridge, cook just enough for the meal and buy fresh food on the day: a dish is safe for only 2 h, or 1 h in strong heat. Boiling it again does not destroy every toxin. A cool box with ice helps."

freeze_sauce:
  questions:
    - Peut-on congeler une sauce ?
    - Freeze leftovers
    - How long does soup keep in the freezer?
    - Congeler la sauce tomate cuite
    - Freeze okra soup
    - Congeler la sauce arachide
    - Freeze egusi soup
  fr: "Refroidissez vite, répartissez en portions datées et congelez jusqu’à 3 mois. Décongelez au frigo et faites bien bouillir. Les morceaux de tubercule deviennent un peu farineux."
  en: "Cool it quickly, pack it in dated portions and freeze for up to 3 months. Thaw in the fridge and bring to a full boil. Chunks of tuber turn a little grainy."

freeze_rice:
  questions:
    - Peut-on congeler le riz ?
    - Freeze couscous
    - How long does rice keep in the freezer?
  fr: Le riz cuit se congèle en portions plates, dans l’heure qui suit la cuisson, pour 1 mois. Réchauffez-le sans décongeler, avec un peu d’eau, jusqu’à ce qu’il soit brûlant.
  en: Cooked rice freezes in flat portions, within an hour of cooking, for 1 month. Reheat it from frozen with a little water until piping hot.

reheat_rice:
  questions:
    - Comment réchauffer le riz ?
    - Is it safe to reheat rice?
  fr: Ne réchauffez le riz que s’il a été mis au frigo rapidement. Ajoutez un peu d’eau, couvrez et chauffez jusqu’à ce qu’il fume à cœur, une seule fois.
  en: Reheat rice only if it was refrigerated promptly. Add a little water, cover and heat until steaming hot throughout, and only once.

reheat_leftovers:
  questions:
    - Comment réchauffer les restes ?
    - How many times can I reheat food?
    - Réchauffer une sauce
    - Reheat meat
    - Réchauffer le poisson
    - Reheat beans
    - Reheat prawns
  fr: Réchauffez une seule fois, et seulement la part à servir, jusqu’à 74 °C à cœur. Une sauce doit bouillir franchement.
  en: Reheat only once, and only the portion you will serve, to 74 °C throughout. A sauce should come to a full boil.

cool_food:
  questions:
    - Mettre un plat chaud au frigo
    - Can I put it in the fridge hot?
    - Refroidir une sauce
    - Cool soup quickly
    - Must food cool before the fridge?
    - Laisser refroidir avant le frigo
    - Keep hot soup in the fridge
    - How fast must it go in the fridge?
  fr: N’attendez pas plus de 2 h. Répartissez dans des boîtes peu profondes, ou posez la marmite dans l’eau froide, et mettez au frigo dès que cela ne fume plus.
  en: Don’t wait more than 2 h. Divide it among shallow containers, or stand the pot in cold water to cool, and refrigerate once it stops steaming.

keep_cooked_meat:
  questions:
    - Conserver le poulet cuit
    - How long does cooked meat keep?
    - Conserver le poisson frit
    - How long does cooked chicken last in the fridge?
    - Keep cooked fish
    - Manger du poulet de la veille
    - Freeze cooked chicken
    - Congeler la viande cuite
    - Freeze fried fish
    - Garder du poulet braisé
    - Keep grilled fish
    - How long does suya keep?
  fr: "Au frigo dans les 2 h, en boîte fermée : 3 jours pour la viande et le poulet cuits, 2 jours pour le poisson. Au congélateur, 3 mois."
  en: "In the fridge within 2 h, in a closed container: 3 days for cooked meat and chicken, 2 days for fish. In the freezer, 3 months."

keep_cooked_beans:
  questions:
    - Conserver les haricots cuits
    - Can I freeze beans?
    - Keep cooked lentils
    - Conserver les pois chiches cuits
    - Congeler les lentilles
    - Are my beans still good?
    - How long do beans keep in the fridge?
  fr: Une fois cuits, ils tiennent 3 jours au frigo et 3 mois au congélateur, en portions. Mettez-les au froid dans les 2 h.
  en: Once cooked, they keep for 3 days in the fridge and 3 months in the freezer, in portions. Chill them within 2 h.

keep_swallow:
  questions:
    - How do I store swallow?
    - Congeler le foutou
    - Freeze swallow
    - Store leftover swallow
  fr: Emballez chaque portion serrée et gardez-la 2 jours au frigo ou 1 mois au congélateur. Réchauffez à la vapeur, à cœur.
  en: Wrap each portion tightly and keep it for 2 days in the fridge or 1 month in the freezer. Steam it until hot right through.

keep_attieke:
  questions:
    - Conserver l’attiéké
    - Can I freeze attieke?
  fr: Frais, il tient 3 jours au frigo et 3 mois au congélateur, en sachets. Jetez-le s’il est taché, gluant ou moisi.
  en: Fresh, it keeps for 3 days in the fridge and 3 months in the freezer, in bags. Discard it if it is spotted, slimy or mouldy.

keep_juice:
  questions:
    - Combien de temps se garde le jus ?
    - Store juice
    - Freeze juice
  fr: Un jus maison se garde 3 jours au frigo dans une bouteille très propre, ou 3 mois au congélateur. S’il pétille ou si la bouteille gonfle, jetez-le.
  en: Homemade juice keeps for 3 days in the fridge in a very clean bottle, or 3 months in the freezer. If it fizzes or the bottle swells, discard it.

keep_fritters:
  questions:
    - Conserver les beignets
    - Reheat fritters
    - Congeler des beignets
    - Reheat leftover puff puff
  fr: Ils sont meilleurs le jour même. Gardez-les 2 jours au frigo ou 2 mois au congélateur, et réchauffez-les au four à 180 °C pour le croustillant.
  en: They are best on the day. Keep them for 2 days in the fridge or 2 months in the freezer, and reheat in the oven at 180 °C to crisp them.

keep_dough:
  questions:
    - Conserver la pâte au frigo
    - Can I freeze dough?
    - Keep batter
    - Garder la pâte à beignets
    - Keep chapati dough
  fr: Une pâte levée ou à crêpes tient 24 h au frigo, couverte. Une pâte ferme se congèle 2 mois et se décongèle au frigo.
  en: Yeast dough or batter keeps for 24 h in the fridge, covered. Firm dough freezes for 2 months and thaws in the fridge.

keep_bread:
  questions:
    - Conserver le pain
    - Can I freeze bread?
    - Keep bread from going mouldy
    - How do I stop bread going mouldy?
  fr: "Gardez-le 2 jours dans un torchon ou un sac, à l’ombre. Au-delà, congelez-le en portions, jusqu’à 3 mois : le frigo le dessèche."
  en: "Keep it for 2 days in a cloth or bag, in the shade. Beyond that, freeze it in portions for up to 3 months: the fridge dries it out."

keep_pepper_base:
  questions:
    - Store blended pepper
    - Keep blended tomatoes
    - Conserver le nokoss
  fr: Un mélange cru tient 3 jours au frigo. Congelez le reste en glaçons, pour 3 mois. Ne le laissez jamais sous huile à température ambiante.
  en: A raw blend keeps for 3 days in the fridge. Freeze the rest in ice-cube trays for 3 months. Never leave it under oil at room temperature.

keep_open_tin:
  questions:
    - Conserver une boîte ouverte
    - Keep an opened tin
    - Conserver le concentré de tomate
    - How long does coconut milk keep?
    - Freeze the rest of the tin
    - Freeze what is left in a tin
    - Congeler le concentré de tomate
    - Garder le concentré une fois ouvert
    - Keep opened tuna
    - Keep opened sardines
  fr: Transvasez dans un récipient propre et fermé, et gardez 3 jours au frigo. Le reste se congèle en petites portions.
  en: Move it to a clean, closed container and keep it for 3 days in the fridge. The rest freezes in small portions.

packed_lunch:
  questions:
    - Transporter un repas
    - Keep a packed lunch safe
    - Garder sa gamelle
    - Lunchbox in the school bag
    - Is a lunchbox safe?
    - Emporter le repas au travail
    - Repas pour l’école sans frigo
  fr: Partez avec un plat bien froid, dans un sac isotherme avec un bloc glacé. Sans cela, mangez-le dans les 2 h.
  en: Leave with the food well chilled, in an insulated bag with an ice pack. Without that, eat it within 2 h.
