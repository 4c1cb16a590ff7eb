choose_chicken:
  questions:
    - Choisir un poulet
    - Reconnaître un poulet frais
    - How do I know chicken is fresh?
  fr: Prenez un poulet à la chair ferme, à la peau intacte, sans odeur ni surface collante. Il doit être vendu bien froid ou abattu devant vous. Une peau jaune ou blanche dépend de son alimentation, pas de sa fraîcheur.
  en: Take a chicken with firm flesh and unbroken skin, with no smell or stickiness. It should be sold well chilled or killed in front of you. Yellow or white skin depends on its feed, not its freshness.

choose_live_chicken:
  questions:
    - Choose a live chicken
    - Choisir un poulet vivant
    - Acheter une volaille vivante
  fr: Prenez un oiseau vif, à l’œil clair, à la crête rouge et aux plumes propres sous la queue. Tâtez la poitrine, qui doit être charnue. Refusez celui qui somnole, éternue ou a le bec qui coule, et lavez-vous les mains ensuite.
  en: Take a lively bird with clear eyes, a red comb and clean feathers under the tail. Feel the breast, which should be plump. Refuse one that is drowsy, sneezing or has a runny beak, and wash your hands afterwards.

village_or_broiler:
  questions:
    - Poulet de chair ou poulet du pays ?
    - Poulet du pays, lequel tient mieux en sauce ?
    - Quel poulet choisir pour une sauce ?
    - Poulet beldi ou roumi ?
    - Broiler or old layer?
    - Broiler or local chicken?
    - Which chicken is best for soup?
    - Poulet local ou congelé ?
  fr: "Pour une sauce qui mijote, prenez un poulet du pays ou une poule : plus ferme et plus goûteux, il demande 60 à 90 min. Le poulet de chair, tendre en 30 à 40 min, convient mieux à la friture, au four et au gril."
  en: "For a long-simmered stew, take a village chicken or an old layer: firmer and tastier, it needs 60 to 90 min. A broiler, tender in 30 to 40 min, is better for frying, roasting and grilling."

choose_goat:
  questions:
    - Choose goat meat
    - Choisir la viande de chèvre
    - Choisir la viande de mouton
    - Choose lamb
  fr: "Une bête jeune a une chair rose à rouge clair, un gras blanc et des os fins : elle cuit vite et sent peu. Une viande sombre au gras jaune vient d’un animal âgé, bon à mijoter. Refusez une viande poisseuse ou qui sent l’aigre."
  en: "A young animal has pink to light red flesh, white fat and slim bones: it cooks quickly and smells mild. Dark meat with yellow fat comes from an older one, good for stewing. Refuse meat that is tacky or smells sour."

choose_live_sheep:
  questions:
    - Choisir un mouton pour la Tabaski
    - Choisir le mouton de l’Aïd
    - Choose a ram for Eid
    - Buy a live goat
  fr: "Prenez une bête vive, qui mange et marche bien, aux yeux clairs et au nez propre. Tâtez le dos : il doit être charnu sous le poil. Refusez un animal qui tousse, boite ou a la diarrhée, et préférez un marché contrôlé par un vétérinaire."
  en: "Take an alert animal that eats and walks well, with clear eyes and a clean nose. Feel its back: it should be fleshy under the coat. Refuse one that coughs, limps or has diarrhoea, and prefer a market that a vet inspects."

choose_pork:
  questions:
    - Reconnaître un bon porc
    - Choose pork
  fr: "Prenez une chair rose et ferme, au gras blanc, sans odeur. Refusez une viande qui porte de petits grains blancs : ce peuvent être des larves de ténia. Achetez du porc inspecté et cuisez-le à cœur."
  en: "Take firm, pink flesh with white fat and no smell. Refuse meat with small white grains in it: they can be tapeworm larvae. Buy inspected pork and cook it right through."

choose_tender_cut:
  questions:
    - Quel morceau pour les brochettes ?
    - Quel morceau est le plus tendre ?
    - Quel morceau pour griller ?
    - Which cut is best for suya?
    - Best cut for grilling
    - Which cut of beef is most tender?
  fr: Pour griller, demandez du rumsteck, du faux-filet ou du filet de bœuf, ou du gigot ou des côtelettes d’agneau. Un peu de gras garde la viande juteuse. Jarret et collier ne deviennent tendres qu’en mijotant.
  en: For grilling, ask for beef rump, sirloin or fillet, or leg of lamb or chops. A little fat keeps the meat juicy. Shin and neck only turn tender with slow cooking.

choose_lamb_cut:
  questions:
    - Quel morceau d’agneau ?
    - Quel morceau pour un tajine ?
    - Quel morceau de chèvre ?
    - Which cut of lamb?
    - Which cut of goat for soup?
    - Quel morceau d’agneau pour un tajine ?
  fr: Pour un tajine, une sauce ou une soupe, prenez l’épaule, le collier ou le jarret, avec l’os. Le gigot va au four et aux brochettes, les côtelettes au gril. C’est pareil pour la chèvre.
  en: For a tagine, stew or soup, take shoulder, neck or shank, on the bone. Leg is for roasting and skewers, chops for the grill. The same goes for goat.

choose_mince:
  questions:
    - Choisir la viande hachée
    - Choose mince
    - Choisir les merguez
    - Des merguez de qualité
    - Choose sausages
  fr: Faites hacher la viande devant vous, ou prenez-la bien froide et du jour. De bonnes saucisses sont fermes, sans jus ni odeur aigre, avec plus de maigre que de gras ; un rouge très vif vient souvent d’un colorant. Cuisinez-les sous 1 à 2 jours.
  en: Have the meat minced in front of you, or buy it well chilled and made that day. Good sausages are firm, with no liquid or sour smell and more lean than fat; a very bright red often comes from dye. Use them within 1 to 2 days.

choose_offal:
  questions:
    - How do I know liver is fresh?
    - Choisir le foie
    - Choisir les abats
    - Choose tripe
  fr: Le foie et les rognons doivent être lisses, brillants et de couleur unie, sans points blancs ni kystes. Les tripes ont une odeur, mais jamais de pourri. Achetez les abats tôt le matin et cuisinez-les le jour même.
  en: Liver and kidneys should be smooth, glossy and evenly coloured, with no white spots or cysts. Tripe has a smell, but never a rotten one. Buy offal early in the morning and cook it the same day.

choose_smoked_meat:
  questions:
    - Choisir un poulet fumé
    - Choose smoked turkey
    - Choisir la viande fumée
  fr: Cherchez une couleur brun doré régulière, une surface sèche et une odeur nette de fumée. Refusez ce qui poisse, moisit ou sent l’aigre près de l’os. Encore moelleuse, une viande fumée se vend et se garde au froid.
  en: Look for an even golden brown, a dry surface and a clean smell of smoke. Refuse any that is tacky, mouldy or smells sour near the bone. Smoked meat that is still moist must be sold and kept cold.

choose_halal:
  questions:
    - How do I know meat is halal?
    - Savoir si c’est halal
    - Acheter halal
  fr: "Cela ne se voit pas sur la viande : cherchez le logo d’un organisme de certification, ou demandez son certificat au boucher. Sur un produit transformé, lisez aussi les ingrédients pour repérer gélatine, graisses animales et alcool."
  en: "You can’t tell from the meat itself: look for a certifying body’s logo, or ask the butcher for the certificate. On processed food, also read the ingredients for gelatine, animal fats and alcohol."

choose_eggs:
  questions:
    - Choisir les œufs
    - Buying eggs
    - Les œufs au soleil sur l’étal
    - Are brown eggs better than white?
    - Œufs blancs ou roux ?
  fr: "Prenez des œufs propres et sans fêlure, gardés à l’ombre chez un vendeur qui en écoule beaucoup. Laissez ceux qui sont au soleil : ils vieillissent très vite. La couleur de la coquille ne change ni le goût ni la valeur nutritive."
  en: "Take clean, uncracked eggs, kept in the shade by a seller with a quick turnover. Leave any that sit in the sun: they age very fast. Shell colour changes neither taste nor food value."

fish_few_bones:
  questions:
    - Quel poisson sans arêtes ?
    - Quel poisson choisir avec peu d’arêtes ?
    - Which fish has few bones?
    - Which fish has not plenty bones?
    - Boneless fish for children
  fr: Le capitaine, le thiof, le barracuda, le thon, le merlu et le silure ont de grosses arêtes, faciles à ôter. Sardine, hareng, bonga et carpe en sont pleins. Pour un enfant, émiettez toujours la chair entre vos doigts, même celle d’un filet.
  en: Capitaine, grouper, barracuda, tuna, hake and catfish have large bones that are easy to remove. Sardine, herring, bonga and carp are full of small ones. For a child, always flake the flesh between your fingers, even from a fillet.

farmed_or_wild:
  questions:
    - D’élevage ou sauvage ?
    - D’élevage ou du fleuve ?
    - Poisson d’élevage
    - Farmed or wild fish?
  fr: Seuls l’étiquette ou un vendeur de confiance le disent sûrement. Les poissons d’élevage sont souvent tous de la même taille, plus gras, avec des nageoires usées ; les sauvages sont plus fermes. Les deux sont bons, et la fraîcheur compte davantage.
  en: Only the label or a seller you trust can say for sure. Farmed fish are often all one size and fattier, with worn fins; wild ones are firmer. Both are good, and freshness matters more.

choose_small_dried_fish:
  questions:
    - Pick good omena
    - Choose crayfish
    - Choisir les crevettes séchées
    - Buying kapenta
    - How do I pick omena at the market?
    - How do I know crayfish is good?
  fr: Prenez-les entiers, bien secs et de couleur claire, avec peu de sable et de débris. Refusez un lot humide, moisi ou qui sent l’ammoniaque. Faites-les moudre devant vous plutôt que de les acheter en poudre.
  en: Take them whole, fully dry and bright, with little sand or debris. Refuse a batch that is damp, mouldy or smells of ammonia. Have them ground in front of you rather than buying powder.

choose_crab:
  questions:
    - Choisir un crabe
    - Savoir si un crabe est plein
    - Pick a good crab
    - Buying lobster
    - Choisir une langouste
  fr: Achetez-les vivants et vifs, lourds pour leur taille. Une carapace dure, qui ne cède pas sous le pouce, annonce une bête bien pleine. Refusez ceux qui ne bougent plus ou sentent l’ammoniaque.
  en: Buy them alive and active, and heavy for their size. A hard shell that does not give under your thumb means a full one. Refuse any that no longer move or smell of ammonia.

choose_snails:
  questions:
    - Choisir les escargots
    - Buying snails
    - Repérer les escargots morts
    - Is the snail dead?
    - Choisir les moules
    - Choose periwinkles
  fr: Achetez-les vivants, lourds, à la coquille intacte. Un escargot vivant se rétracte quand on le touche, et une moule se referme. Écartez ceux qui ne réagissent pas ou sentent mauvais.
  en: Buy them alive and heavy, with unbroken shells. A live snail pulls back when touched, and a live mussel closes. Reject any that don’t react or that smell bad.

fresh_or_frozen:
  questions:
    - Frais ou congelé ?
    - Le congelé est aussi bon que le frais ?
    - Légumes surgelés ou frais ?
    - Is frozen as good as fresh?
    - Buy fresh or frozen fish?
    - Buy live or frozen?
  fr: S’il n’a jamais dégelé, le congelé nourrit aussi bien que le frais, et coûte souvent moins cher. Il est un peu plus mou, ce qui se remarque peu en sauce. Là où le courant manque souvent, préférez le frais du jour.
  en: Provided it has never thawed, frozen food is as nourishing as fresh, and often cheaper. It is a little softer, which hardly shows in a stew. Where the power often fails, prefer the day’s fresh produce.

choose_frozen:
  questions:
    - Choose frozen fish
    - Choisir un poulet congelé
    - Acheter un carton de congelé
    - Signs that it has thawed in the shop
    - Comment voir s’ils ont déjà été décongelés ?
  fr: Prenez un produit dur comme la pierre, dans un emballage intact, au fond du congélateur. Des pièces soudées en bloc, du jus gelé, beaucoup de givre ou un carton mouillé trahissent un dégel. Achetez-le en dernier et rentrez vite.
  en: Take it rock hard, in intact packaging, from the bottom of the freezer. Pieces fused into a block, frozen juices, heavy frost or a wet carton show that it has thawed. Buy it last and go straight home.
